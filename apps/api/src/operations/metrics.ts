import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { Request } from 'express';
import { timingSafeEqual } from 'node:crypto';
import type { Server } from 'node:http';
import type { Registry } from 'prom-client';
import { z } from 'zod';
import { notFound, unauthorized } from '../common/errors';
import { LANES } from '../common/jobs/definitions';
import { Sockets } from '../common/realtime/sockets';
import { Secrets } from '../common/secrets';
import { Settings } from '../common/settings';
import { Database } from '../database/database';

const metricsSettings = z.object({
  METRICS_TOKEN: z.string().min(16, 'must have at least 16 characters').optional(),
});

const JOB_COUNTS = `SELECT name AS lane, count(*) AS count,
    CASE WHEN state = 'created' AND start_after > now() THEN 'delayed' ELSE state::text END AS state
  FROM pgboss.job WHERE name = ANY($1) AND state <> 'completed' GROUP BY 1, 3`;

/** Prometheus metrics of this instance. Without a token nothing is collected or served. */
@Injectable()
export class Metrics implements OnApplicationBootstrap {
  private readonly token: string | undefined;
  private registry?: Registry;

  constructor(
    private readonly host: HttpAdapterHost,
    private readonly database: Database,
    private readonly sockets: Sockets,
    private readonly secrets: Secrets,
    settings: Settings,
  ) {
    this.token = settings.read(metricsSettings).METRICS_TOKEN;
  }

  async onApplicationBootstrap(): Promise<void> {
    if (!this.token) return;
    const { collectDefaultMetrics, Gauge, Histogram, Registry } = await import('prom-client');
    const { database, sockets } = this;
    const registers = [(this.registry = new Registry())];
    collectDefaultMetrics({ register: this.registry });

    const durations = new Histogram({
      name: 'http_request_duration_seconds',
      help: 'Time to answer, by the pattern of the route',
      labelNames: ['method', 'route', 'status'],
      buckets: [0.005, 0.025, 0.1, 0.5, 2.5, 10],
      registers,
    });
    (this.host.httpAdapter.getHttpServer() as Server).prependListener('request', (request, response) => {
      const stop = durations.startTimer();
      response.once('finish', () => {
        // The pattern and never the path, which holds ids and has no bound.
        const route = ((request as Request).route as { path?: string } | undefined)?.path ?? 'other';
        stop({ method: request.method, route, status: response.statusCode });
      });
    });

    new Gauge({
      name: 'open_sockets',
      help: 'Signed-in sockets on this instance',
      registers,
      collect() {
        this.set([...sockets.connections()].length);
      },
    });
    new Gauge({
      name: 'jobs',
      help: 'Unfinished and failed jobs of all instances',
      labelNames: ['lane', 'state'],
      registers,
      async collect() {
        const counts = await database.rows<{ lane: string; state: string; count: number }>(JOB_COUNTS, [
          Object.keys(LANES),
        ]);
        this.reset();
        for (const { count, ...labels } of counts) this.set(labels, count);
      },
    });
  }

  async read(authorization = ''): Promise<{ contentType: string; text: string }> {
    if (!this.registry) throw notFound('page');
    const digest = (text: string) => Buffer.from(this.secrets.keyedHash('metrics', text));
    if (!timingSafeEqual(digest(authorization), digest(`Bearer ${this.token}`)))
      throw unauthorized('Send METRICS_TOKEN as the bearer token');
    return { contentType: this.registry.contentType, text: await this.registry.metrics() };
  }
}
