import type { MiddlewareHandler } from 'hono';

/** The app trusts no response without this header, since a proxy can send any status and body. */
export const API_MARKER_HEADER = 'Spoonlet-Api';

export const setApiMarker: MiddlewareHandler = (c, next) => {
  c.header(API_MARKER_HEADER, '1');
  return next();
};
