import type { JSX } from 'hono/jsx/jsx-runtime';
import type { FieldIssue } from '../../content/rules/issues.js';
import { Banner } from '../components/Banner.js';
import type { FormState } from './controls/controlProps.js';
import {
  findAncestry,
  formatFieldName,
  isWithinPath,
  listFieldNodes,
  type Fields,
} from './fields.js';

interface ErrorSummaryProps {
  fields: Fields;
  form: FormState;
}

export function ErrorSummary({ fields, form }: ErrorSummaryProps): JSX.Element | null {
  if (form.issues.length === 0) return null;
  const nodes = listFieldNodes(fields);
  const getFieldIndex = (issue: FieldIssue): number =>
    nodes.findIndex((node) => isWithinPath(issue.path, node.path));
  const issues = form.issues.toSorted((a, b) => getFieldIndex(a) - getFieldIndex(b));
  return (
    <Banner variant="error" title="Nothing was saved yet. Please check the following.">
      <ul>
        {issues.map(({ path, message }) => {
          const ancestry = findAncestry(nodes, path, form.values);
          const target = ancestry.at(-1);
          return (
            <li>
              {target && <a href={`#${target.path}`}>{formatFieldName(ancestry)}:</a>} {message}
            </li>
          );
        })}
      </ul>
    </Banner>
  );
}
