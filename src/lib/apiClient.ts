import { create, isAxiosError, type AxiosError, type AxiosRequestConfig } from 'axios';
import type { ApiMethod, RequestFunction } from '@/lib/apiTypes';
import type { ErrorBody } from '@/lib/types';

const REQUEST_TIMEOUT_MS = 30_000;
/** A request that failed with 401 can be repeated after the next sign-in. */
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** The server's error body, or its equivalent for a failure that has none. */
export interface ErrorDetails extends Omit<ErrorBody, 'code'> {
  code: ErrorBody['code'] | 'network_error' | 'unexpected_response';
}

/** Every failure of a request. `status` is null when no response arrived. */
export class ApiError extends Error {
  readonly status: number | null;
  readonly code: ErrorDetails['code'];
  readonly fieldErrors: ErrorDetails['fieldErrors'];

  constructor(status: number | null, details: ErrorDetails) {
    super(details.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = details.code;
    this.fieldErrors = details.fieldErrors;
  }

  getDetails(): ErrorDetails {
    return { code: this.code, message: this.message, fieldErrors: this.fieldErrors };
  }
}

/** Returns true for a network failure or a timeout. */
export function isOfflineError(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}

/** Returns true when the server refused a request, so that repeating it would not help. */
export function isPermanentError(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.status === null) return false;
  const isClientError = error.status >= 400 && error.status < 500;
  return isClientError && !RETRYABLE_CLIENT_STATUSES.includes(error.status);
}

/** Resolves with the rejection of `request`, or null on success. Any other failure rejects. */
export async function catchPermanentError(request: Promise<unknown>): Promise<ApiError | null> {
  try {
    await request;
    return null;
  } catch (error) {
    if (isPermanentError(error)) return error;
    throw error;
  }
}

export function hasErrorCode(error: unknown, code: ErrorDetails['code']): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Each method resolves with the response body, or rejects with an `ApiError`. */
export type ApiClient = { [Method in ApiMethod]: RequestFunction<Method> };

interface UntypedRequestOptions {
  path?: unknown;
  query?: unknown;
  body?: unknown;
}

export type HttpConfig = Pick<AxiosRequestConfig, 'baseURL' | 'adapter'>;

interface ApiClientOptions {
  token?: string;
  /** Aborts the requests in flight and fails all later ones. */
  signal?: AbortSignal;
  onUnauthorized?: () => void;
}

export function createApiClient(
  httpConfig: HttpConfig,
  { token, signal, onUnauthorized }: ApiClientOptions = {},
): ApiClient {
  const client = create({
    ...httpConfig,
    signal,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    // A 200 that is not JSON, such as a proxy's page, must not count as the server's answer.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });

  async function sendRequest<Body>(
    method: ApiMethod,
    route: string,
    { path, query, body }: UntypedRequestOptions = {},
  ): Promise<Body> {
    try {
      const url = fillRoute(route, path ?? {});
      const response = await client.request<Body>({ method, url, params: query, data: body });
      return response.data;
    } catch (error) {
      if (!isAxiosError<Partial<ErrorDetails> | null>(error)) throw error;
      if (error.response?.status === 401) onUnauthorized?.();
      throw toApiError(error);
    }
  }

  return {
    get: (route, ...[options]) => sendRequest('get', route, options),
    post: (route, ...[options]) => sendRequest('post', route, options),
    put: (route, ...[options]) => sendRequest('put', route, options),
    patch: (route, ...[options]) => sendRequest('patch', route, options),
    delete: (route, ...[options]) => sendRequest('delete', route, options),
  };
}

function fillRoute(route: string, pathParameters: object): string {
  return Object.entries(pathParameters).reduce(
    (url, [name, value]) => url.replace(`{${name}}`, encodeURIComponent(value)),
    route,
  );
}

function toApiError({ response, message }: AxiosError<Partial<ErrorDetails> | null>): ApiError {
  if (!response) return new ApiError(null, { code: 'network_error', message });

  return new ApiError(response.status, {
    code: response.data?.code ?? 'unexpected_response',
    message: response.data?.message ?? message,
    fieldErrors: response.data?.fieldErrors,
  });
}
