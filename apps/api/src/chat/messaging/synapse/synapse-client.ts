import { CHAT_ERRORS, type MatrixResponse } from '@investor-network/contract/chat';
import { Logger } from '@nestjs/common';
import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { ApiError, RateLimitError } from '../../../common/errors';
import { causeOf } from '../../../common/operator-error';
import type { SynapseSettings } from './synapse-settings';

export const CLIENT_API = '/_matrix/client/v3';

/** Without a user, the application service acts as itself. */
interface Actor {
  userId?: string;
  deviceId?: string;
}

/** A path whose values are percent-encoded. */
export const encoded = (parts: TemplateStringsArray, ...values: string[]) =>
  String.raw(parts, ...values.map(encodeURIComponent));

export const errorCodeOf = ({ body }: MatrixResponse) => (body as { errcode?: string } | undefined)?.errcode;

/** Synapse's client API, with the application service's token. Its address is the operator's own setting. */
export class SynapseClient {
  private readonly logger = new Logger('Synapse');
  private readonly http: AxiosInstance;

  constructor({ SYNAPSE_URL, SYNAPSE_AS_TOKEN }: SynapseSettings) {
    this.http = axios.create({
      baseURL: SYNAPSE_URL,
      headers: { Authorization: `Bearer ${SYNAPSE_AS_TOKEN}` },
      timeout: 60_000,
      maxRedirects: 0,
      proxy: false,
      validateStatus: null,
    });
  }

  /** Any status is left to the caller. */
  async ask({ userId, deviceId }: Actor, request: AxiosRequestConfig): Promise<MatrixResponse> {
    try {
      const params = { ...(request.params as object), user_id: userId, device_id: deviceId };
      const { status, data } = await this.http.request<unknown>({ ...request, params });
      return { status, body: data };
    } catch (error) {
      throw this.unavailable(causeOf(error));
    }
  }

  async require<Body>(actor: Actor, request: AxiosRequestConfig): Promise<Body> {
    return this.bodyOf<Body>(await this.ask(actor, request));
  }

  bodyOf<Body>(response: MatrixResponse): Body {
    if (response.status < 300) return response.body as Body;
    if (response.status === 429) throw new RateLimitError(60);
    throw this.unavailable(`It answered ${response.status} ${errorCodeOf(response) ?? ''}`);
  }

  private unavailable(cause: string): ApiError {
    this.logger.warn(cause);
    return new ApiError(503, CHAT_ERRORS.unreachable, 'Chat is unavailable for a moment. Try again');
  }
}
