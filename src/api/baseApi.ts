import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';

import { type RequestError, toRequestError } from './errors';
import type { HttpClient } from './HttpClient';

interface QueryArguments {
  url: string;
  method?: string;
  body?: unknown;
  params?: unknown;
}

const sendQuery: BaseQueryFn<
  QueryArguments,
  unknown,
  Pick<RequestError, 'code' | 'message'>
> = async ({ url, method, body, params }, { extra, signal }) => {
  const { http } = extra as { http: HttpClient };
  const sendRequest = (headers?: Record<string, string>) =>
    http.request({ url, method, data: body, params, signal, headers });
  try {
    const data = await (method && method !== 'GET'
      ? http.idempotencyKeys.sendMutation({ method, url, body }, sendRequest)
      : sendRequest());
    return { data };
  } catch (error) {
    const { code, message } = toRequestError(error);
    return { error: { code, message } };
  }
};

/** `generated.ts` injects the endpoints and exports the result as `api`. */
export const baseApi = createApi({ baseQuery: sendQuery, endpoints: () => ({}) });
