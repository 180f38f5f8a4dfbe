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
  try {
    return { data: await http.request({ url, method, data: body, params, signal }) };
  } catch (error) {
    const { code, message } = toRequestError(error);
    return { error: { code, message } };
  }
};

/** `generated.ts` injects the endpoints and exports the result as `api`. */
export const baseApi = createApi({ baseQuery: sendQuery, endpoints: () => ({}) });
