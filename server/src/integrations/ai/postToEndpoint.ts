import { AiTokenLimitError, AiUnavailableError } from './aiErrors.js';

/** No error code is common to llama.cpp, Ollama and vLLM, but their messages all match this. */
const TOKEN_LIMIT_PATTERN = /context[ _](length|size|window)|maximum model length/i;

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

/** `Retry-After` is a number of seconds or an HTTP date. Returns 0 if it is absent or invalid. */
function parseRetryAfterMs(headers: Headers): number {
  const value = headers.get('Retry-After') ?? '';
  const delayMs = /^[\d.]+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - Date.now();
  return delayMs > 0 ? delayMs : 0;
}

/** The message omits `body`, which can quote the request and so hold users' text. */
function createStatusError({ status, headers }: Response, body: string): Error {
  const message = `The AI endpoint responded with status ${status}`;
  if (status === 413 || TOKEN_LIMIT_PATTERN.test(body)) {
    return new AiTokenLimitError(message);
  }
  if (status === 408 || status === 429 || status >= 500) {
    return new AiUnavailableError(message, { retryAfterMs: parseRetryAfterMs(headers) });
  }
  return new Error(message);
}

async function sendRequest(
  { url, apiKey, timeoutMs }: Endpoint,
  { body, signal }: EndpointRequest,
): Promise<{ response: Response; text: string }> {
  // Node 20 can garbage-collect an `AbortSignal.timeout` that only `AbortSignal.any` refers to.
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), timeoutMs);
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: apiKey ? { Authorization: `Bearer ${apiKey}` } : {},
      body,
      signal: signal ? AbortSignal.any([signal, timeout.signal]) : timeout.signal,
    });
    return { response, text: await response.text() };
  } catch (error) {
    signal?.throwIfAborted();
    const reason = timeout.signal.aborted ? `did not respond in ${timeoutMs} ms` : 'is unreachable';
    throw new AiUnavailableError(`The AI endpoint ${reason}`, { cause: error });
  } finally {
    clearTimeout(timer);
  }
}

/** Makes one attempt, and returns the response body. */
export async function postToEndpoint(
  endpoint: Endpoint,
  request: EndpointRequest,
): Promise<string> {
  const { response, text } = await sendRequest(endpoint, request);
  if (!response.ok) {
    throw createStatusError(response, text);
  }
  return text;
}
