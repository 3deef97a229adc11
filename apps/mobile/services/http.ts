import axios, { type AxiosRequestConfig } from 'axios';
import { t } from 'i18next';
import { errorBodySchema } from '@investor-network/contract/errors';
import { API_URL } from '@/constants/server';
import { ApiError, unreachableError } from './api-error';
import { noteReachability } from './connection';

const GATEWAY_FAILURES = [502, 503, 504];

const client = axios.create({ baseURL: API_URL, timeout: 20_000, validateStatus: null });

/** One request, made with the given access token or none. Every failure is an ApiError. */
export async function send<Result>(request: AxiosRequestConfig, accessToken?: string): Promise<Result> {
  const headers = { ...request.headers, ...(accessToken && { Authorization: `Bearer ${accessToken}` }) };
  const { status, data } = await client.request<unknown>({ ...request, headers }).catch((error: unknown) => {
    if (!axios.isCancel(error)) noteReachability(false);
    throw unreachableError();
  });
  noteReachability(true);
  if (status < 300) return data as Result;

  const refusal = errorBodySchema.safeParse(data);
  if (refusal.success) throw new ApiError(refusal.data);
  if (GATEWAY_FAILURES.includes(status)) throw unreachableError();
  throw new ApiError({ statusCode: status, code: 'unexpected', message: t('common.error.unexpected') });
}

/** The full address of a path on the API, such as an upload's. A full address stays as it is. */
export const serverUrl = (path: string) => (path.startsWith('/') ? `${API_URL}${path}` : path);
