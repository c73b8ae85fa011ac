import { useRequestContext } from 'hono/jsx-renderer';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { formatCount } from '../../content/labels.js';
import { readQueryValues } from '../forms/formValues.js';
import { getCountLimit, getOffset, type Page } from '../paging.js';
import { Icon } from './Icon.js';

interface PaginationProps {
  page: Page<unknown>;
}

export function Pagination({ page: { rows, pageNumber, rowCount } }: PaginationProps): JSX.Element {
  const query = readQueryValues(useRequestContext().req);
  query.delete('notice');
  function getPageUrl(targetPageNumber: number): string {
    query.set('page', String(targetPageNumber));
    return `?${query.toString()}`;
  }

  const offset = getOffset(pageNumber);
  const lastRowNumber = offset + rows.length;
  return (
    <nav class="pagination" aria-label="Pages">
      <p class="muted">
        {formatCount(offset + 1)}–{formatCount(lastRowNumber)} of {formatCount(rowCount)}
        {rowCount === getCountLimit(pageNumber) && '+'}
      </p>
      {pageNumber > 1 && (
        <a class="button" rel="prev" href={getPageUrl(pageNumber - 1)}>
          <Icon name="chevron-back" />
          Previous
        </a>
      )}
      {lastRowNumber < rowCount && (
        <a class="button" rel="next" href={getPageUrl(pageNumber + 1)}>
          Next
          <Icon name="chevron-forward" />
        </a>
      )}
    </nav>
  );
}
