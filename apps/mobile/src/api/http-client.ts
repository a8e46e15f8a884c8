import { apiErrorSchema } from '@pcos/core';
import { attempt } from 'es-toolkit';
import type { z } from 'zod';
import type { PhotoBytes } from '../services/photo-files';
import { ApiError, NetworkError } from './api-error';

const JSON_TIMEOUT_MS = 20_000;
const PHOTO_TIMEOUT_MS = 90_000;

export interface HttpClientOptions {
  apiUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  token?: string;
  /** Aborts every request of this client. */
  signal?: AbortSignal;
}

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  json?: object;
  jpeg?: PhotoBytes;
}

/** Every method rejects with an ApiError or a NetworkError. */
export interface HttpClient {
  sendRequest: (request: HttpRequest) => Promise<void>;
  fetchJson: <Result>(request: HttpRequest, schema: z.ZodType<Result>) => Promise<Result>;
  fetchBytes: (request: HttpRequest) => Promise<PhotoBytes>;
}

function createRequestInit(
  { token, signal }: HttpClientOptions,
  { method, json, jpeg }: HttpRequest,
): RequestInit {
  const timeoutSignal = AbortSignal.timeout(jpeg ? PHOTO_TIMEOUT_MS : JSON_TIMEOUT_MS);
  return {
    method,
    body: json ? JSON.stringify(json) : jpeg,
    headers: {
      ...(token === undefined ? {} : { Authorization: `Bearer ${token}` }),
      ...(json && { 'Content-Type': 'application/json' }),
      ...(jpeg && { 'Content-Type': 'image/jpeg' }),
    },
    signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
  };
}

function parseErrorCode(body: string): string | null {
  const [, error] = attempt(() => apiErrorSchema.parse(JSON.parse(body)));
  return error?.code ?? null;
}

// On Android, Expo's fetch resolves with a partial body when the connection drops.
async function readCompleteBytes(response: Response): Promise<PhotoBytes> {
  const bytes = new Uint8Array(await response.arrayBuffer());
  const expectedLength = Number(response.headers.get('content-length'));
  if (bytes.length < expectedLength) {
    throw new Error(`Incomplete body: received ${bytes.length} of ${expectedLength} bytes`);
  }
  return bytes;
}

export function createHttpClient(options: HttpClientOptions): HttpClient {
  async function fetchBody<Body>(
    request: HttpRequest,
    readBody: (response: Response) => Promise<Body>,
  ): Promise<Body> {
    const init = createRequestInit(options, request);
    try {
      const response = await options.fetch(`${options.apiUrl}${request.path}`, init);
      if (!response.ok) throw new ApiError(response.status, parseErrorCode(await response.text()));
      return await readBody(response);
    } catch (cause) {
      if (cause instanceof ApiError) throw cause;
      throw new NetworkError(`No response to ${request.method} ${request.path}`, { cause });
    }
  }

  return {
    sendRequest: (request) => fetchBody(request, () => Promise.resolve()),
    fetchJson: async (request, schema) =>
      schema.parse(await fetchBody<unknown>(request, (response) => response.json())),
    fetchBytes: (request) => fetchBody(request, readCompleteBytes),
  };
}
