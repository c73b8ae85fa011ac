import type { ContentType } from '../../../content/contentTypes.js';
import { listTitles } from '../../../content/queries.js';
import { MAX_FOOD_LINK_COUNT } from '../../../content/schemas.js';
import type { Queryable } from '../../../db/pool.js';
import type { Field, Fields, ListField, Options } from '../../forms/fields.js';
import { DIET_LABELS, ROLE_LABELS, STAGE_LABELS } from '../../labels.js';

export const STAGE_FIELD: Field = {
  kind: 'select',
  label: 'Stage',
  options: STAGE_LABELS,
  isNumeric: true,
  width: 'half',
};

export const REVIEWER_ROLE_FIELD: Field = {
  kind: 'select',
  label: 'Reviewer role',
  hint: 'Parents see this role on the item.',
  options: ROLE_LABELS,
  width: 'half',
};

export const PREMIUM_FIELD: Field = {
  kind: 'toggle',
  label: 'Premium',
  hint: 'Only subscribers can open it.',
  width: 'half',
};

export const DIET_FIELD: Field = {
  kind: 'select',
  label: 'Strictest diet that allows it',
  options: DIET_LABELS,
  width: 'half',
};

export const MIN_AGE_FIELD: Field = {
  kind: 'integer',
  label: 'Minimum age in months',
  width: 'half',
};

export function createFilter(label: string, options: Options): Field {
  return { kind: 'select', label, options, emptyLabel: 'All' };
}

export const STAGE_AND_ACCESS_FILTERS: Fields = {
  stage: createFilter('Stage', STAGE_LABELS),
  access: createFilter('Access', { free: 'Free', premium: 'Premium' }),
};

export function createFieldsByStage(createField: (stageLabel: string) => Field): Fields {
  return Object.fromEntries(
    Object.entries(STAGE_LABELS).map(([stage, label]) => [stage, createField(label)]),
  );
}

/** Lists every item of a type as an option, marking those that are not published. */
export async function loadItemOptions(client: Queryable, type: ContentType): Promise<Options> {
  const items = await listTitles(client, type);
  return Object.fromEntries(
    items.map(({ id, title, status }) => [
      id,
      status === 'published' ? title : `${title} (${status})`,
    ]),
  );
}

export function createFoodLinksField(
  label: string,
  rowLabel: string,
  foodOptions: Options,
): ListField {
  return {
    kind: 'list',
    label,
    row: { kind: 'select', label: rowLabel, options: foodOptions },
    maxRowCount: MAX_FOOD_LINK_COUNT,
  };
}
