import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import axiosRetry, { exponentialDelay, isSafeRequestError } from 'axios-retry';

import type { FileSystem, LocalFile } from '../platform/files';
import { toRequestError } from './errors';
import type { MediaFile } from './generated';
import { createIdempotencyHeaders, IdempotencyKeys } from './IdempotencyKeys';

const REQUEST_TIMEOUT_MS = 12_000;
const UPLOAD_TIMEOUT_MS = 15 * 60_000;
const UPLOAD_RETRY_COUNT = 3;
/** A smaller file takes little longer to send than the check would. */
const UPLOAD_CHECK_MIN_BYTES = 512 * 1024;

export interface UploadOptions {
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

interface FileSource {
  uri: string;
  headers: Record<string, string>;
}

export function createAuthHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

/** Sends authenticated requests. Every failure is a `RequestError`. */
export class HttpClient {
  readonly idempotencyKeys = new IdempotencyKeys();
  private readonly axios: AxiosInstance;
  private token: string | null = null;
  private headers: Record<string, string> = {};

  constructor(
    private readonly serverUrl: string,
    private readonly fileSystem: FileSystem,
  ) {
    this.axios = axios.create({
      baseURL: serverUrl,
      allowAbsoluteUrls: false,
      timeout: REQUEST_TIMEOUT_MS,
    });
    axiosRetry(this.axios, {
      retries: 2,
      retryCondition: isSafeRequestError,
      retryDelay: exponentialDelay,
    });
  }

  getToken(): string | null {
    return this.token;
  }

  setToken(token: string | null): void {
    this.token = token;
    this.headers = token ? createAuthHeaders(token) : {};
  }

  /** Returns what an image, player or download needs to fetch `fileUrl`, a path on the server. */
  getFileSource(fileUrl: string): FileSource {
    return { uri: `${this.serverUrl}/${fileUrl.replace(/^\//, '')}`, headers: this.headers };
  }

  async request<Data>(config: AxiosRequestConfig): Promise<Data> {
    try {
      const response = await this.axios.request<Data>({
        ...config,
        headers: { ...this.headers, ...config.headers },
      });
      return response.data;
    } catch (error) {
      throw toRequestError(error);
    }
  }

  async uploadFile(
    file: LocalFile,
    { signal, onProgress }: UploadOptions = {},
  ): Promise<MediaFile> {
    const { sizeBytes } = file;
    // A phone reads the server's refusal only after it has sent the whole body.
    if (sizeBytes >= UPLOAD_CHECK_MIN_BYTES) {
      await this.request({ url: '/me/upload-check', params: { sizeBytes }, signal });
    }
    const data = new FormData();
    data.append('file', await this.fileSystem.createFormDataPart(file));
    return this.request({
      method: 'POST',
      url: '/media',
      data,
      // On Android, axios would otherwise label the body as URL-encoded, which OkHttp rejects.
      headers: { 'Content-Type': 'multipart/form-data', ...createIdempotencyHeaders() },
      signal,
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
      'axios-retry': {
        retries: UPLOAD_RETRY_COUNT,
        retryCondition: error =>
          ['no_connection', 'internal', 'service_unavailable'].includes(toRequestError(error).code),
      },
    });
  }
}
