import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import type { Config } from '../config.js';

/**
 * Each trusted proxy appends its peer to X-Forwarded-For, so the client is `trustedProxyCount`
 * entries from the end. Earlier entries are whatever the client sent.
 */
export function getClientAddress(c: Context, { trustedProxyCount }: Config): string {
  const peerAddress = getConnInfo(c).remote.address ?? 'disconnected';
  if (trustedProxyCount === 0) return peerAddress;

  const forwardedAddresses = c.req.header('X-Forwarded-For')?.split(',') ?? [];
  return forwardedAddresses.at(-trustedProxyCount)?.trim() ?? peerAddress;
}
