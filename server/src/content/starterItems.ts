import { hasChangedAdvice, listChangedFields } from './changedFields.js';
import { INPUT_SCHEMAS, type ContentItem, type ContentType } from './contentTypes.js';
import { fillFromDefaults, fillFromSource } from './missingFields.js';
import { pickOrderFields } from './ordering.js';

interface StarterMerge {
  item: ContentItem;
  /** The fields in which an edited item still differs from the starter item. */
  skippedFields: string[];
}

export function buildStarterItem(
  type: ContentType,
  starter: ContentItem['data'],
  now: Date,
): ContentItem {
  return {
    type,
    isComplete: true,
    data: starter,
    computedFields: null,
    status: 'published',
    review: null,
    changeRequest: null,
    isEdited: false,
    updatedAt: now,
    updatedBy: null,
  };
}

/**
 * Replaces the data of an unedited item, and only completes that of an edited one. Both keep their
 * status and position. `stored` must be read without defaults.
 */
export function mergeStarterItem(stored: ContentItem, starter: ContentItem['data']): StarterMerge {
  const schema = INPUT_SCHEMAS[stored.type];
  const starterData = { ...starter, ...pickOrderFields(stored.data) };
  const data = stored.isEdited
    ? fillFromDefaults(fillFromSource(stored.data, starter), schema)
    : starterData;
  const skippedFields = listChangedFields(data, starterData);
  const isReviewOutdated = hasChangedAdvice(fillFromDefaults(stored.data, schema), data);
  const review = isReviewOutdated ? null : stored.review;
  return { item: { ...stored, data, review, isEdited: skippedFields.length > 0 }, skippedFields };
}
