import { create, isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { ApiMethod, RequestFunction } from '@/lib/apiTypes';
import type { ErrorBody } from '@/lib/types';

const REQUEST_TIMEOUT_MS = 30_000;
const RETRYABLE_CLIENT_STATUSES = [408, 429];

/** Our server sets this header on every response. A proxy or a captive portal does not. */
export const API_MARKER_HEADER = 'spoonlet-api';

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

/** Returns true when the phone's household or epoch is outdated, until the account is reconciled. */
export function isStaleCheckpointError(error: unknown): boolean {
  return hasErrorCode(error, 'household_changed') || hasErrorCode(error, 'server_restored');
}

/** Returns true when the error concerns the session, and says nothing about the request itself. */
export function isSessionError(error: unknown): boolean {
  return (error instanceof ApiError && error.status === 401) || isStaleCheckpointError(error);
}

/** Returns true when the server refused a request, so that repeating it would not help. */
export function isPermanentError(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.status === null) return false;
  if (error.code === 'unexpected_response' || isSessionError(error)) return false;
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
  /** Returns the restore epoch that the local data belongs to. The server refuses any other. */
  getEpoch?: () => number | undefined;
  onUnauthorized?: (error: ApiError) => void;
}

export function createApiClient(
  httpConfig: HttpConfig,
  { token, signal, getEpoch, onUnauthorized }: ApiClientOptions = {},
): ApiClient {
  const client = create({
    ...httpConfig,
    signal,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: null,
  });

  async function sendRequest<Body>(
    method: ApiMethod,
    route: string,
    { path, query, body }: UntypedRequestOptions = {},
  ): Promise<Body> {
    const headers = { 'Spoonlet-Epoch': getEpoch?.() };
    const response = await client
      .request({ method, url: fillRoute(route, path ?? {}), headers, params: query, data: body })
      .catch(throwNetworkError);
    assertServerResponse(response);
    if (response.status < 300) return response.data;

    const error = new ApiError(response.status, response.data);
    if (response.status === 401) onUnauthorized?.(error);
    throw error;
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

function throwNetworkError(error: unknown): never {
  if (!isAxiosError(error)) throw error;
  throw new ApiError(null, { code: 'network_error', message: error.message });
}

/** axios leaves a body that is not JSON as a string. */
function assertServerResponse({ status, headers, data }: AxiosResponse<unknown>): void {
  const hasExpectedBody = status === 204 || (typeof data === 'object' && data !== null);
  if (headers[API_MARKER_HEADER] && hasExpectedBody) return;

  throw new ApiError(status, {
    code: 'unexpected_response',
    message: `The response with status ${status} lacks ${API_MARKER_HEADER} or a JSON body`,
  });
}
