import type { JSX } from 'hono/jsx/jsx-runtime';
import type { EditableItem } from '../../content/contentTypes.js';
import { Banner } from '../components/Banner.js';
import { findAncestry, formatFieldName, listFieldNodes, type Fields } from '../forms/fields.js';
import { ChangeList } from '../history/ChangeList.js';
import type { EditConflict } from './editConflicts.js';

interface ConflictBannerProps {
  stored: EditableItem;
  fields: Fields;
  conflict: EditConflict;
}

export function ConflictBanner({ stored, fields, conflict }: ConflictBannerProps): JSX.Element {
  const editor = stored.updatedBy ?? 'A library update';
  const getFieldName = (path: string): string =>
    formatFieldName(findAncestry(listFieldNodes(fields), path, conflict.values));
  return (
    <Banner variant="warning" title={`${editor} saved this while you were editing`}>
      <p>
        Your changes aren’t saved yet. The form now holds yours and theirs: check it, then save
        again.{stored.status === 'published' && ' It is published, so parents will see that.'}
      </p>
      {conflict.storedChanges.length > 0 && <strong>What they changed</strong>}
      <ChangeList changes={conflict.storedChanges} />
      {conflict.conflicts.map(({ path, storedText }) => (
        <dl class="conflicts">
          <dt>
            You both changed <a href={`#${path}`}>{getFieldName(path)}</a>. The form has your
            version, and this is theirs:
          </dt>
          <dd class="plain-text">{storedText || '(empty)'}</dd>
        </dl>
      ))}
    </Banner>
  );
}
