import type { TFunction } from 'i18next';
import { PRESET_COLORS } from '../../domain/colors';
import { createParameterDraft, type ParameterDraft } from '../../domain/parameterDraft';

const [MINT, BLUE, ORANGE, PURPLE, TEAL, ROSE, GOLD, SLATE] = PRESET_COLORS;

export const STARTER_COLORS = {
  weight: MINT,
  water: BLUE,
  sleep: PURPLE,
  mood: GOLD,
  steps: ORANGE,
  medication: TEAL,
  bloodPressure: ROSE,
  pain: ROSE,
  workout: ORANGE,
  coffee: GOLD,
  journal: SLATE,
};

export type StarterId = keyof typeof STARTER_COLORS;
export const STARTER_IDS = Object.keys(STARTER_COLORS) as StarterId[];

/** Blood pressure is a group of parameters and has no single draft. */
export type SingleStarterId = Exclude<StarterId, 'bloodPressure'>;

const WHOLE_TOTAL = { decimals: 0, min: 0, aggregation: 'sum' } as const;

export function createStarterDraft(starterId: SingleStarterId, t: TFunction): ParameterDraft {
  const fieldsById: Record<SingleStarterId, Partial<ParameterDraft>> = {
    weight: { unit: t('editor.starters.units.weight'), decimals: 1, min: 0 },
    water: { ...WHOLE_TOTAL, unit: t('editor.starters.units.water') },
    sleep: { duration: true, min: 0 },
    mood: { type: 'rating' },
    steps: WHOLE_TOTAL,
    medication: { type: 'boolean' },
    pain: { decimals: 0, min: 0, max: 10 },
    workout: { type: 'choice', options: t('editor.starters.workouts', { returnObjects: true }) },
    coffee: WHOLE_TOTAL,
    journal: { type: 'text' },
  };
  return createParameterDraft({
    name: t(`editor.starters.names.${starterId}`),
    color: STARTER_COLORS[starterId],
    ...fieldsById[starterId],
  });
}

export function createBloodPressureDrafts(t: TFunction): ParameterDraft[] {
  const pressureUnit = t('editor.starters.units.pressure');
  return [
    { name: t('editor.bloodPressure.systolic'), unit: pressureUnit, color: ROSE },
    { name: t('editor.bloodPressure.diastolic'), unit: pressureUnit, color: BLUE },
    { name: t('editor.bloodPressure.pulse'), unit: t('editor.starters.units.pulse'), color: TEAL },
  ].map(fields => createParameterDraft({ ...fields, decimals: 0, min: 0, max: 300 }));
}
