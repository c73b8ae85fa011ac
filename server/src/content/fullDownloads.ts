import type { Queryable } from '../db/pool.js';
import { gzipText } from '../http/compression.js';
import { INITIAL_CURSOR } from '../http/cursors.js';
import { pullContentChanges, type PulledType } from './changes.js';

interface FullDownload {
  cursor: string;
  text: string;
  gzippedText: Uint8Array<ArrayBuffer>;
}

/** Keeps the latest response to `since=0` of each type and entitlement, which is costly to build. */
export class FullDownloadCache {
  readonly #client: Queryable;
  readonly #downloadsByKey = new Map<string, FullDownload>();

  constructor(client: Queryable) {
    this.#client = client;
  }

  /** `cursor` is the type's current cursor for `entitlement`. */
  async getDownload(type: PulledType, entitlement: string, cursor: string): Promise<FullDownload> {
    const key = `${type}/${entitlement}`;
    const cached = this.#downloadsByKey.get(key);
    if (cached?.cursor === cursor) return cached;

    const changes = await pullContentChanges(this.#client, { type, since: INITIAL_CURSOR, cursor });
    const text = JSON.stringify(changes);
    const download = { cursor, text, gzippedText: await gzipText(text) };
    this.#downloadsByKey.set(key, download);
    return download;
  }
}
