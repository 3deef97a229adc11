import type { AxiosRequestConfig } from 'axios';
import type { RouteDefinition } from '@investor-network/contract/route';
import { hasStatus } from './api-error';
import { requestFor, send, type CallArguments, type CallResult } from './http';
import { currentAccess, renewAccessToken } from './session';

/** Only for `call` and `usePagedRoute`, which take the answer's type from the contract. */
export async function sendAsMember<Result>(request: AxiosRequestConfig): Promise<Result> {
  const access = currentAccess();
  try {
    return await send<Result>(request, access?.accessToken);
  } catch (error) {
    const renewed = hasStatus(error, 401) && (await renewAccessToken(access));
    if (!renewed) throw error;
    return send<Result>(request, renewed);
  }
}

/** Calls a route as the signed-in member. It resolves to the answer, or throws an ApiError. */
export function call<Route extends RouteDefinition>(route: Route, ...[input]: CallArguments<Route>) {
  return sendAsMember<CallResult<Route>>(requestFor(route, input));
}
