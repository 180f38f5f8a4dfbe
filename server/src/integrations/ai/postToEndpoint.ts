import { setTimeout as sleep } from 'node:timers/promises';

const RETRY_DELAYS_MS = [250, 1000];

export interface Endpoint {
  url: string;
  model: string;
  apiKey?: string;
  timeoutMs: number;
}

interface EndpointRequest {
  body: Blob | FormData;
  signal?: AbortSignal;
}

/** Omits the response body, which can quote the request and so hold users' text. */
class HttpStatusError extends Error {
  constructor(readonly status: number) {
    super(`The AI endpoint responded with status ${status}`);
  }
}

function isTransientError(error: unknown): boolean {
  return !(error instanceof HttpStatusError) || error.status === 429 || error.status >= 500;
}

async function sendRequest(
  { url, apiKey, timeoutMs }: Endpoint,
  { body, signal }: EndpointRequest,
): Promise<string> {
  // Node 20 can garbage-collect an `AbortSignal.timeout` that only `AbortSignal.any` refers to.
  const timeout = new AbortController();
  const timer = setTimeout(
    () => timeout.abort(new Error(`The AI endpoint did not respond in ${timeoutMs} ms`)),
    timeoutMs,
  );
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: apiKey ? { Authorization: `Bearer ${apiKey}` } : {},
      body,
      signal: signal ? AbortSignal.any([signal, timeout.signal]) : timeout.signal,
    });
    const text = await response.text();
    if (!response.ok) {
      throw new HttpStatusError(response.status);
    }
    return text;
  } finally {
    clearTimeout(timer);
  }
}

/** Returns the response body. Retries a network error, a timeout, 429 and 5xx twice. */
export async function postToEndpoint(
  endpoint: Endpoint,
  request: EndpointRequest,
): Promise<string> {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await sendRequest(endpoint, request);
    } catch (error) {
      if (!isTransientError(error)) {
        throw error;
      }
      await sleep(delayMs, undefined, { signal: request.signal });
    }
  }
  return sendRequest(endpoint, request);
}
