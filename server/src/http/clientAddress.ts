import { isIPv6 } from 'node:net';
import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import { expandIPv6 } from 'hono/utils/ipaddr';
import type { Config } from '../config.js';

const IPV4_MAPPED_PREFIX = '::ffff:';
const SUBNET_GROUP_COUNT = 4;

/**
 * Each trusted proxy appends its peer to X-Forwarded-For, so the client is `trustedProxyCount`
 * entries from the end. Earlier entries are whatever the client sent.
 */
function getClientIp(c: Context, { trustedProxyCount }: Config): string {
  const peerAddress = getConnInfo(c).remote.address ?? 'disconnected';
  if (trustedProxyCount === 0) return peerAddress;

  const forwardedAddresses = c.req.header('X-Forwarded-For')?.split(',') ?? [];
  return forwardedAddresses.at(-trustedProxyCount)?.trim() ?? peerAddress;
}

/** Returns an IPv4 address, or the /64 prefix within which an IPv6 client chooses its address. */
export function getClientAddress(c: Context, config: Config): string {
  const address = getClientIp(c, config);
  if (!isIPv6(address) || address.startsWith(IPV4_MAPPED_PREFIX)) return address;
  return expandIPv6(address).split(':', SUBNET_GROUP_COUNT).join(':');
}
