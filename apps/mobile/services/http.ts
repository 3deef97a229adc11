import axios, { type AxiosRequestConfig } from 'axios';
import { t } from 'i18next';
import { errorBodySchema } from '@investor-network/contract/errors';
import {
  fillPath,
  type Answer,
  type RouteDefinition,
  type RouteRequest,
} from '@investor-network/contract/route';
import { API_URL } from '@/constants/server';
import { ApiError, unreachableError } from './api-error';
import { noteReachability } from './connection';

const GATEWAY_FAILURES = [502, 503, 504];

const client = axios.create({
  baseURL: API_URL,
  timeout: 20_000,
  validateStatus: null,
  // The API uses no cookies, and a browser would hold each request back until it had looked for this one.
  withXSRFToken: false,
  // A list in a query repeats its name, without brackets.
  paramsSerializer: { indexes: null },
});

type CallOptions = Pick<
  AxiosRequestConfig,
  'signal' | 'timeout' | 'responseType' | 'onUploadProgress' | 'onDownloadProgress'
>;
export type CallInput<Route extends RouteDefinition> = RouteRequest<Route> & CallOptions;

/** The input may be left out when the route requires none. */
export type CallArguments<Route extends RouteDefinition> =
  Record<never, never> extends RouteRequest<Route> ? [input?: CallInput<Route>] : [input: CallInput<Route>];

/** An answer that is not JSON has the type that `responseType` asks for. */
export type CallResult<Route> = Route extends { produces: string }
  ? string | Blob | ArrayBuffer
  : Answer<Route>;

type AnyInput = { params?: object; query?: unknown; body?: unknown } & CallOptions;

export function requestFor({ method, path }: RouteDefinition, input: AnyInput = {}): AxiosRequestConfig {
  const { params, query, body, ...options } = input;
  return { ...options, method, url: fillPath(path, { ...params }), params: query, data: body };
}

/** A request that asked for a file gets its refusal as bytes too. */
function jsonIn(bytes: ArrayBuffer): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return undefined;
  }
}

/** One request, made with the given access token or none. Every failure is an ApiError. */
export async function send<Result>(request: AxiosRequestConfig, accessToken?: string): Promise<Result> {
  const headers = { ...request.headers, ...(accessToken && { Authorization: `Bearer ${accessToken}` }) };
  const { status, data } = await client.request<unknown>({ ...request, headers }).catch((error: unknown) => {
    if (!axios.isCancel(error)) noteReachability(false);
    throw unreachableError();
  });
  noteReachability(true);
  if (status < 300) return data as Result;

  const refusal = errorBodySchema.safeParse(data instanceof ArrayBuffer ? jsonIn(data) : data);
  if (refusal.success) throw new ApiError(refusal.data);
  if (GATEWAY_FAILURES.includes(status)) throw unreachableError();
  throw new ApiError({ statusCode: status, code: 'unexpected', message: t('common.error.unexpected') });
}

/** Calls a route with this very token, and does not renew it. */
export function callWithToken<Route extends RouteDefinition>(
  accessToken: string,
  route: Route,
  ...[input]: CallArguments<Route>
) {
  return send<CallResult<Route>>(requestFor(route, input), accessToken);
}

/** Calls a route with no access token, as signing in does. */
export function callPublic<Route extends RouteDefinition>(route: Route, ...[input]: CallArguments<Route>) {
  return send<CallResult<Route>>(requestFor(route, input));
}

/** The full address of a path on the API, such as an upload's. A full address stays as it is. */
export const serverUrl = (path: string) => (path.startsWith('/') ? `${API_URL}${path}` : path);
