import type { ContentType } from '../../../content/contentTypes.js';
import {
  DIET_LABELS,
  MEAL_TYPE_LABELS,
  ROLE_LABELS,
  STAGE_LABELS,
} from '../../../content/labels.js';
import { listTitles } from '../../../content/queries.js';
import { MAX_FOOD_LINK_COUNT } from '../../../content/schemas.js';
import type { Diet, MealOccasion, ReviewerRole, Stage } from '../../../content/vocabulary.js';
import type { Queryable } from '../../../db/pool.js';
import type { Field, Fields, Options } from '../../forms/fields.js';
import { createLinkTargets, type LinkTargets } from '../../forms/linkTargets.js';
import type { FieldFor } from '../../forms/schemaFields.js';

export const STAGE_FIELD: FieldFor<Stage> = {
  kind: 'select',
  label: 'Stage',
  options: STAGE_LABELS,
  isNumeric: true,
  width: 'half',
};

export const REVIEWER_ROLE_FIELD: FieldFor<ReviewerRole> = {
  startsSection: { title: 'Review' },
  kind: 'select',
  label: 'Reviewer role',
  hint: 'It joins this role’s review queue, and parents see the role.',
  options: ROLE_LABELS,
  width: 'half',
};

export const PREMIUM_FIELD: FieldFor<boolean> = {
  kind: 'toggle',
  label: 'Premium',
  hint: 'Only subscribers can open it.',
  width: 'half',
};

export const REVIEW_AND_ACCESS_FIELDS = {
  reviewerRole: { ...REVIEWER_ROLE_FIELD, startsSection: { title: 'Review and access' } },
  premium: PREMIUM_FIELD,
};

export const DIET_FIELD: FieldFor<Diet> = {
  kind: 'select',
  label: 'Strictest diet that allows it',
  options: DIET_LABELS,
  width: 'half',
};

export const MIN_AGE_FIELD: FieldFor<number> = {
  kind: 'integer',
  label: 'Minimum age in months',
  width: 'half',
};

export const MEAL_TYPES_FIELD: FieldFor<MealOccasion[]> = {
  kind: 'checkboxes',
  label: 'Meals',
  options: MEAL_TYPE_LABELS,
};

export function createFilter(label: string, options: Options): Field {
  return { kind: 'select', label, options, emptyLabel: 'All' };
}

export const STAGE_AND_ACCESS_FILTERS: Fields = {
  stage: createFilter('Stage', STAGE_LABELS),
  access: createFilter('Access', { free: 'Free', premium: 'Premium' }),
};

export function createFieldsByStage<Value>(
  createField: (stageLabel: string) => FieldFor<Value>,
): Record<Stage, FieldFor<Value>> {
  return {
    1: createField(STAGE_LABELS[1]),
    2: createField(STAGE_LABELS[2]),
    3: createField(STAGE_LABELS[3]),
    4: createField(STAGE_LABELS[4]),
  };
}

export async function loadLinkTargets(
  client: Queryable,
  type: ContentType,
  noun: string,
): Promise<LinkTargets> {
  return createLinkTargets(type, noun, await listTitles(client, type));
}

interface LinkList {
  label: string;
  rowLabel: string;
  targets: LinkTargets;
  maxRowCount?: number;
}

export function createLinkListField(list: LinkList): FieldFor<string[]> {
  const { label, rowLabel, targets, maxRowCount = MAX_FOOD_LINK_COUNT } = list;
  return { kind: 'list', label, row: { kind: 'link', label: rowLabel, targets }, maxRowCount };
}
