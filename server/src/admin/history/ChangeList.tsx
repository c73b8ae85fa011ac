import type { JSX } from 'hono/jsx/jsx-runtime';
import type { FieldChange } from '../forms/fieldChanges.js';
import { diffText, type DiffPart } from './textDiff.js';

/** The value of any other kind is replaced as a whole. */
const TEXT_KINDS: FieldChange['kind'][] = ['text', 'lines', 'list', 'checkboxes'];

function Part({ kind, text }: DiffPart): JSX.Element | null {
  const words = text.trimStart();
  if (kind === 'kept' || words === '') return <>{text}</>;
  return (
    <>
      {text.slice(0, -words.length)}
      {kind === 'added' ? <ins>{words}</ins> : <del>{words}</del>}
    </>
  );
}

function listPassages({ kind, beforeText, afterText }: FieldChange): DiffPart[][] {
  if (TEXT_KINDS.includes(kind)) return diffText(beforeText, afterText);
  return [
    [
      { kind: 'removed', text: beforeText },
      { kind: 'added', text: afterText },
    ],
  ];
}

function Change(change: FieldChange): JSX.Element {
  const passages = listPassages(change);
  return (
    <div>
      <dt>{change.label}</dt>
      {passages.length === 0 && <dd class="muted">Only the spacing changed.</dd>}
      {passages.map((parts) => (
        <dd class="plain-text">
          {parts.map((part) => (
            <Part {...part} />
          ))}
        </dd>
      ))}
    </div>
  );
}

interface ChangeListProps {
  changes: FieldChange[];
}

export function ChangeList({ changes }: ChangeListProps): JSX.Element | null {
  if (changes.length === 0) return null;
  return (
    <dl class="field-list changes">
      {changes.map((change) => (
        <Change {...change} />
      ))}
    </dl>
  );
}
