/** The endpoint is unreachable, loading or rate-limited, so the same request can succeed later. */
export class AiUnavailableError extends Error {
  readonly retryAfterMs: number;

  constructor(message: string, options: ErrorOptions & { retryAfterMs?: number } = {}) {
    super(message, options);
    this.retryAfterMs = options.retryAfterMs ?? 0;
  }
}

/** The request and its reply exceed the model's token limit, so a shorter request can succeed. */
export class AiTokenLimitError extends Error {}
