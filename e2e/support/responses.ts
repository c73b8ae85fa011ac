import type { Route } from '@playwright/test';
import { API_MARKER_HEADER } from '@/lib/apiClient';

/** Answers a request as our server would reject it. */
export function fulfillWithError(route: Route, status: number, errorBody: object): Promise<void> {
  const headers = { [API_MARKER_HEADER]: '1', 'Access-Control-Expose-Headers': API_MARKER_HEADER };
  return route.fulfill({ status, headers, json: errorBody });
}
