import { setMaxListeners } from 'node:events';
import { Agent } from 'node:http';
import { AxiosError, getAdapter, type AxiosAdapter } from 'axios';
import { API_MARKER_HEADER } from '@/lib/apiClient';

// No keep-alive: sql.js blocks the event loop, so a socket that the server closed could be reused.
const httpAgent = new Agent();

/** An adapter that performs the real HTTP request. */
export const sendRequest: AxiosAdapter = (config) => {
  // Node warns past 10 listeners, and each parallel request adds some to the session's signal.
  if (config.signal) setMaxListeners(0, config.signal as AbortSignal);
  return getAdapter('http')({ ...config, httpAgent });
};

export const dropRequest: AxiosAdapter = (config) =>
  Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));

/** The server handles the request, and the client sees a network failure. */
export const dropResponse: AxiosAdapter = async (config) => {
  await Promise.allSettled([sendRequest(config)]);
  return dropRequest(config);
};

export const sendWithInvalidToken: AxiosAdapter = (config) => {
  config.headers.set('Authorization', 'Bearer invalid');
  return sendRequest(config);
};

function respondWith(status: number, data: unknown, headers: Record<string, string>): AxiosAdapter {
  return (config) => Promise.resolve({ status, statusText: '', headers, config, data });
}

export function respondWithJson(data: object): AxiosAdapter {
  return respondWith(200, data, { [API_MARKER_HEADER]: '1' });
}

export function respondWithError(status: number, code?: string): AxiosAdapter {
  return respondWith(status, { code }, { [API_MARKER_HEADER]: '1' });
}

/** The request never reaches our server. */
export function respondAsProxy(status: number, data: unknown): AxiosAdapter {
  return respondWith(status, data, {});
}

/** Runs `task` after the server has handled the request and before the client gets the response. */
export function runInFlight(task: () => Promise<unknown>): AxiosAdapter {
  return async (config) => {
    const response = await sendRequest(config);
    await task();
    return response;
  };
}

/** One device's connection. A route is a method and a path, such as `PUT /foodlogs`. */
export class TestNetwork {
  /** Handles the requests that are not intercepted. */
  defaultAdapter = sendRequest;
  private interceptors: { route: string; adapter: AxiosAdapter }[] = [];
  private requestedRoutes: string[] = [];

  readonly adapter: AxiosAdapter = (config) => {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    this.requestedRoutes.push(route);

    const interceptor = this.interceptors.find((candidate) => candidate.route === route);
    this.interceptors = this.interceptors.filter((candidate) => candidate !== interceptor);
    return (interceptor?.adapter ?? this.defaultAdapter)(config);
  };

  setOnline(isOnline: boolean): void {
    this.defaultAdapter = isOnline ? sendRequest : dropRequest;
  }

  /** Each of `adapters` handles one of the next requests for `route`. */
  intercept(route: string, ...adapters: AxiosAdapter[]): void {
    this.interceptors.push(...adapters.map((adapter) => ({ route, adapter })));
  }

  /** Returns the routes requested while `task` runs. */
  async recordRoutes(task: () => Promise<unknown>): Promise<string[]> {
    this.requestedRoutes = [];
    await task();
    return [...this.requestedRoutes];
  }
}
