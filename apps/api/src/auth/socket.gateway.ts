import {
  clientFrameSchema,
  SOCKET_CLOSE_CODES,
  SOCKET_LIMITS,
  SOCKET_PATH,
  type ClientFrame,
} from '@investor-network/contract/socket';
import { Injectable, type BeforeApplicationShutdown } from '@nestjs/common';
import type { Server } from 'node:http';
import pLimit from 'p-limit';
import { WebSocketServer, type RawData, type WebSocket } from 'ws';
import { z } from 'zod';
import { ApiError } from '../common/errors';
import { refusalInLocalMode } from '../common/http/local-only';
import { inSlices } from '../common/in-slices';
import { Broadcast } from '../common/realtime/broadcast';
import { Connection } from '../common/realtime/connection';
import { Sockets } from '../common/realtime/sockets';
import { Settings } from '../common/settings';
import { parseInput } from '../common/validation';
import { ACCESS_CHANGED } from '../members/member-events';
import { SignInsService } from './sign-ins.service';

const HEARTBEAT = 45_000;
const SOCKETS_PER_MEMBER = 20;
/** Thousands of apps reconnect at once after an outage. They wait here, and leave the database's connections to pages. */
const SIGNING_IN_AT_ONCE = 3;
const TRY_AGAIN_LATER = 1013;

const firstFrameSchema = z.object({ event: z.literal('auth'), data: z.object({ token: z.string() }) });

function readFrame(raw: RawData): ClientFrame | undefined {
  try {
    return clientFrameSchema.parse(JSON.parse((raw as Buffer).toString()));
  } catch {
    return undefined;
  }
}

/** Authenticates a socket by the API's access token. That comes in the first frame, since URLs get logged. */
@Injectable()
export class SocketGateway implements BeforeApplicationShutdown {
  private readonly server = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: SOCKET_LIMITS.frameBytes,
  });
  private readonly silent = new WeakSet<WebSocket>();
  private readonly signingIn = pLimit(SIGNING_IN_AT_ONCE);
  private heartbeat?: NodeJS.Timeout;

  constructor(
    private readonly signIns: SignInsService,
    private readonly sockets: Sockets,
    private readonly broadcast: Broadcast,
    private readonly settings: Settings,
  ) {}

  attachTo(http: Server): void {
    http.on('upgrade', (request, stream, head) => {
      if (!this.settings.isProduction && refusalInLocalMode(request)) return void stream.destroy();
      this.server.handleUpgrade(request, stream, head, (socket) => this.awaitToken(socket));
    });
    this.heartbeat = setInterval(() => void this.dropSilent(), HEARTBEAT);
    this.broadcast.on(ACCESS_CHANGED, ({ memberId }) =>
      Promise.all(this.sockets.connectionsOf(memberId).map((connection) => this.recheck(connection))),
    );
    // Clients reconnect and catch up on whatever was missed, an ended sign-in included.
    this.broadcast.onGap(() => this.server.clients.forEach((socket) => socket.close(TRY_AGAIN_LATER)));
  }

  beforeApplicationShutdown(): void {
    clearInterval(this.heartbeat);
    this.server.close();
    this.server.clients.forEach((socket) => socket.terminate());
  }

  private awaitToken(socket: WebSocket): void {
    const deadline = setTimeout(
      () => socket.close(SOCKET_CLOSE_CODES.unauthorized),
      SOCKET_LIMITS.secondsToSignIn * 1000,
    );
    socket.on('error', () => socket.terminate());
    socket.on('pong', () => this.silent.delete(socket));
    socket.once('close', () => clearTimeout(deadline));
    socket.once('message', (raw) => {
      clearTimeout(deadline);
      this.signingIn(() => this.authenticate(socket, raw)).catch((error: unknown) =>
        socket.close(error instanceof ApiError ? SOCKET_CLOSE_CODES.unauthorized : TRY_AGAIN_LATER),
      );
    });
  }

  private async authenticate(socket: WebSocket, firstFrame: RawData): Promise<void> {
    if (socket.readyState !== socket.OPEN) return;
    const { token } = parseInput(firstFrameSchema, readFrame(firstFrame)).data;
    const connection = new Connection(socket, await this.signIns.identify(token));
    if (socket.readyState !== socket.OPEN) return;
    this.sockets
      .connectionsOf(connection.caller.id)
      .at(-SOCKETS_PER_MEMBER)
      ?.close(SOCKET_CLOSE_CODES.tooFast);
    this.sockets.add(connection);
    // The sign-in may have ended just before the socket was added.
    await this.recheck(connection);
    socket.on('message', (raw) => {
      if (socket.readyState !== socket.OPEN) return;
      if (!connection.admitFrame()) return socket.close(SOCKET_CLOSE_CODES.tooFast);
      const frame = readFrame(raw);
      if (frame) void this.sockets.dispatch(connection, frame);
      else socket.close(SOCKET_CLOSE_CODES.badFrame);
    });
    connection.send({ event: 'ready' });
  }

  private async recheck(connection: Connection): Promise<void> {
    const caller = await this.signIns.callerOf(connection.caller.signInId);
    if (caller) connection.caller = caller;
    else connection.close(SOCKET_CLOSE_CODES.unauthorized);
  }

  private dropSilent(): Promise<void> {
    return inSlices(this.server.clients, (socket) => {
      if (this.silent.has(socket)) socket.terminate();
      this.silent.add(socket);
      socket.ping();
    });
  }
}
