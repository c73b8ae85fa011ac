import { applySeverityFloor, getSeverityFloor } from '@/domain/reactions/reactions';
import { BODY_AREAS, SYMPTOM_LABELS } from '@/domain/reactions/symptoms';
import type { Reaction, SymptomId } from '@/lib/types';

describe('getSeverityFloor', () => {
  it.each<SymptomId>([
    'dyspnea',
    'wheeze',
    'persistent_cough',
    'hoarseness',
    'dysphagia',
    'tongue_swelling',
    'pallor_or_cyanosis',
    'lethargy',
    'facial_swelling',
    'generalized_urticaria',
    'repeated_vomiting',
    'severe_diarrhea',
  ])('is severe for the emergency sign %s', (symptomId) => {
    expect(getSeverityFloor([symptomId])).toBe('severe');
  });

  it.each<SymptomId>([
    'eyelid_swelling',
    'single_vomiting',
    'inconsolable_crying',
    'localized_urticaria',
    'bloody_stool',
  ])('is moderate for %s', (symptomId) => {
    expect(getSeverityFloor([symptomId])).toBe('moderate');
  });

  it.each<SymptomId>(['pruritic_rash', 'rhinoconjunctivitis', 'mild_diarrhea', 'eczema_flare'])(
    'is mild for %s',
    (symptomId) => {
      expect(getSeverityFloor([symptomId])).toBe('mild');
    },
  );

  it.each<[string, SymptomId[], Reaction]>([
    ['no symptom', [], 'none'],
    ['contact redness alone', ['contact_erythema'], 'none'],
    ['two mild signs in two systems', ['pruritic_rash', 'rhinoconjunctivitis'], 'severe'],
    ['two signs in one system', ['pruritic_rash', 'localized_urticaria'], 'moderate'],
    ['contact redness with another system', ['contact_erythema', 'mild_diarrhea'], 'severe'],
    ['delayed eczema with another system', ['eczema_flare', 'mild_diarrhea'], 'mild'],
    ['delayed bloody stool with another system', ['bloody_stool', 'pruritic_rash'], 'moderate'],
  ])('counts body systems for %s', (_description, symptomIds, expected) => {
    expect(getSeverityFloor(symptomIds)).toBe(expected);
  });
});

describe('applySeverityFloor', () => {
  it('keeps a severity above the floor', () => {
    expect(applySeverityFloor({ reaction: 'severe', symptoms: ['pruritic_rash'] }).reaction).toBe(
      'severe',
    );
  });
});

describe('BODY_AREAS', () => {
  it('lists each symptom once', () => {
    const symptomIds = BODY_AREAS.flatMap((area) => area.symptomIds);

    expect(symptomIds.sort()).toEqual(Object.keys(SYMPTOM_LABELS).sort());
  });
});
