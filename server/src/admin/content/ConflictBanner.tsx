import type { JSX } from 'hono/jsx/jsx-runtime';
import type { StoredItem } from '../../content/contentTypes.js';
import { Banner } from '../components/Banner.js';
import type { FieldConflict } from '../forms/mergeEdits.js';

interface ConflictBannerProps {
  stored: StoredItem;
  conflicts: FieldConflict[];
}

export function ConflictBanner({ stored, conflicts }: ConflictBannerProps): JSX.Element {
  const editor = stored.updatedBy ?? 'Another editor';
  return (
    <Banner variant="warning" title={`${editor} saved this while you were editing`}>
      <p>
        Your changes aren’t saved yet. The form now holds yours and theirs: check it, then save
        again.
      </p>
      {conflicts.map(({ path, label, storedText }) => (
        <dl class="conflicts">
          <dt>
            You both changed <a href={`#${path}`}>{label}</a>. The form has your version, and this
            is theirs:
          </dt>
          <dd class="plain-text">{storedText || '(empty)'}</dd>
        </dl>
      ))}
    </Banner>
  );
}
