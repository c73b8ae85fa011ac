import type { JSX } from 'hono/jsx/jsx-runtime';
import { Banner } from '../components/Banner.js';
import type { FormState } from './controls/controlProps.js';
import { findAncestry, listFieldNodes, type Fields } from './fields.js';

interface ErrorSummaryProps {
  fields: Fields;
  form: FormState;
}

export function ErrorSummary({ fields, form }: ErrorSummaryProps): JSX.Element | null {
  if (form.issues.length === 0) return null;
  return (
    <Banner variant="error" title="Nothing was saved yet. Please check the following.">
      <ul>
        {form.issues.map(({ path, message }) => {
          const ancestry = findAncestry(listFieldNodes(fields), path, form.values);
          const fieldName = ancestry.map(({ field }) => field.label).join(' › ');
          const target = ancestry.at(-1);
          return (
            <li>
              {target && <a href={`#${target.path}`}>{fieldName}:</a>} {message}
            </li>
          );
        })}
      </ul>
    </Banner>
  );
}
