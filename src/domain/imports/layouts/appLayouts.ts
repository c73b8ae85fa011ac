import { findHuckleberryLayout } from './huckleberry';
import type { Layout } from './layout';
import { findNaraLayout } from './nara';
import { findSpoonletLayout } from './spoonlet';

/** Returns null unless `headers` are those of an app's export. */
export function findAppLayout(headers: string[]): Layout | null {
  return findHuckleberryLayout(headers) ?? findNaraLayout(headers) ?? findSpoonletLayout(headers);
}
