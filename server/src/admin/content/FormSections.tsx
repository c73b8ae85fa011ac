import type { JSX } from 'hono/jsx/jsx-runtime';
import { Card } from '../components/Card.js';
import type { FormState } from '../forms/controls/controlProps.js';
import { FieldGrid } from '../forms/controls/FieldGrid.js';
import { LinkSuggestions } from '../forms/controls/LinkControl.js';
import { listSections, type Fields } from '../forms/fields.js';

/** A form with fewer sections needs no links to them. */
const MIN_LINKED_SECTION_COUNT = 5;

interface FormSectionsProps {
  fields: Fields;
  form: FormState;
}

export function FormSections({ fields, form }: FormSectionsProps): JSX.Element {
  const sections = listSections(fields);
  return (
    <div class="stack">
      {sections.length >= MIN_LINKED_SECTION_COUNT && (
        <nav class="section-links cluster" aria-label="On this page">
          {sections.map(({ title }, index) => (
            <a href={`#section-${index}`}>{title}</a>
          ))}
        </nav>
      )}
      {sections.map((section, index) => (
        <Card id={`section-${index}`} title={section.title} description={section.description}>
          <FieldGrid fields={section.fields} form={form} />
        </Card>
      ))}
      <LinkSuggestions fields={fields} />
    </div>
  );
}
