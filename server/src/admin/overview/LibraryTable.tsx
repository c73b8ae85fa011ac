import type { JSX } from 'hono/jsx/jsx-runtime';
import { CONTENT_DEFINITIONS } from '../content/definitions/index.js';
import { CountCell } from './CountCell.js';
import { countItems, type ItemGroup } from './queries.js';

const COLUMNS: { label: string; query: string; isIncluded: (group: ItemGroup) => boolean }[] = [
  {
    label: 'Published',
    query: 'status=published',
    isIncluded: (group) => group.status === 'published',
  },
  { label: 'Drafts', query: 'status=draft', isIncluded: (group) => group.status === 'draft' },
  {
    label: 'Awaiting review',
    query: 'review=pending',
    isIncluded: (group) => group.isAwaitingReview,
  },
];

interface LibraryTableProps {
  groups: ItemGroup[];
}

export function LibraryTable({ groups }: LibraryTableProps): JSX.Element {
  return (
    <table id="library" class="table">
      <thead>
        <tr>
          <th scope="col">Type</th>
          {COLUMNS.map(({ label }) => (
            <th scope="col">{label}</th>
          ))}
        </tr>
      </thead>
      <tbody>
        {CONTENT_DEFINITIONS.map(({ type, label }) => (
          <tr>
            <th scope="row">{label}</th>
            {COLUMNS.map(({ query, isIncluded }) => (
              <CountCell
                count={countItems(groups, (group) => group.type === type && isIncluded(group))}
                href={`/admin/${type}?${query}`}
              />
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}
