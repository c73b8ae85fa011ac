import { dequal } from 'dequal';
import { memo, type FunctionComponent, type NamedExoticComponent } from 'react';

/**
 * Like `memo`, but compares props by value, since a query that reloads rebuilds its unchanged parts
 * too. The props must be data or stable callbacks, never elements.
 */
export function memoByValue<Props extends object>(
  component: FunctionComponent<Props>,
): NamedExoticComponent<Props> {
  return memo(component, dequal);
}
