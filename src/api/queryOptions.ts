/** For `endpoint.initiate` in a thunk or listener: bypasses the cache and keeps no subscription. */
export const FETCH_ONCE = { forceRefetch: true, subscribe: false } as const;
