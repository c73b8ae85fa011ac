import type { JSX } from 'hono/jsx/jsx-runtime';
import type { ContentType } from '../../content/contentTypes.js';
import { formatIdentifier } from '../../content/labels.js';
import { STAGES } from '../../content/vocabulary.js';
import { CountCell } from './CountCell.js';
import { countItems, type ItemGroup } from './queries.js';

const STAGED_TYPES: ContentType[] = ['tips', 'articles', 'recipes'];

interface CoverageTableProps {
  groups: ItemGroup[];
}

interface CoverageRowProps extends CoverageTableProps {
  type: ContentType;
  access: 'free' | 'premium';
}

function CoverageRow({ groups, type, access }: CoverageRowProps): JSX.Element {
  const rowGroups = groups
    .filter((group) => group.type === type && group.status === 'published')
    .filter((group) => group.premium === (access === 'premium'));
  return (
    <tr>
      <th scope="row">
        {formatIdentifier(access)} {type}
      </th>
      {STAGES.map((stage) => (
        <CountCell
          count={countItems(rowGroups, (group) => group.stage === stage)}
          href={`/admin/${type}?status=published&stage=${stage}&access=${access}`}
        />
      ))}
    </tr>
  );
}

export function CoverageTable({ groups }: CoverageTableProps): JSX.Element {
  return (
    <table class="table">
      <thead>
        <tr>
          <th scope="col">Content</th>
          {STAGES.map((stage) => (
            <th scope="col">Stage {stage}</th>
          ))}
        </tr>
      </thead>
      {STAGED_TYPES.map((type) => (
        <tbody>
          <CoverageRow groups={groups} type={type} access="free" />
          <CoverageRow groups={groups} type={type} access="premium" />
        </tbody>
      ))}
    </table>
  );
}
