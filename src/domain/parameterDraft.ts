import type { Parameter } from '../types';
import {
  convertToFraction,
  MAX_ABSOLUTE_VALUE,
  MAX_DECIMALS,
  roundHalfAwayFromZero,
} from './decimal';
import { parseTypedDuration } from './duration';
import { type NumberMarks, parseTypedNumber } from './numberInput';
import { TYPE_CAPABILITIES } from './parameterTypes';
import { getNameKey, TEXT_LIMITS } from './text';
import { validateName, validateOptionalText, ValidationError } from './validation';

export const MAX_UNIT_LENGTH = 20;

/** The fields of a parameter that the user sets. */
export type ParameterDraft = Omit<
  Parameter,
  'id' | 'archived' | 'sortOrder' | 'createdAt' | 'updatedAt'
>;

export interface OptionRename {
  oldName: string;
  newName: string;
}

/** A draft with the type's defaults for the fields that `fields` omits. */
export function createParameterDraft(
  fields: Partial<ParameterDraft> & Pick<ParameterDraft, 'name' | 'color'>,
): ParameterDraft {
  const { type = 'number', duration = false } = fields;
  return {
    type,
    duration,
    unit: null,
    min: null,
    max: null,
    decimals: type === 'number' && !duration ? 2 : 0,
    options: null,
    aggregation: TYPE_CAPABILITIES[type].aggregations[0],
    groupId: null,
    ...fields,
  };
}

/** Parses the text of the `min` or `max` field. Blank text means no bound. */
export function parseBound(
  text: string,
  field: 'min' | 'max',
  duration: boolean,
  marks: NumberMarks,
): number | null {
  if (text.trim() === '') {
    return null;
  }
  const bound = duration ? parseTypedDuration(text, marks) : parseTypedNumber(text, marks);
  if (bound === null) {
    throw new ValidationError({ code: duration ? 'invalidDuration' : 'invalidNumber' }, field);
  }
  if (bound.abs().gt(MAX_ABSOLUTE_VALUE)) {
    throw new ValidationError(
      { code: 'outOfRange', min: -MAX_ABSOLUTE_VALUE, max: MAX_ABSOLUTE_VALUE, duration },
      field,
    );
  }
  return roundHalfAwayFromZero(bound, duration ? 0 : MAX_DECIMALS).valueOf();
}

function validateNumberFields({ unit, min, max, duration, ...draft }: ParameterDraft) {
  const decimals = duration ? 0 : draft.decimals;
  if (min !== null && max !== null) {
    if (min > max) {
      throw new ValidationError({ code: 'maxBelowMin' }, 'max');
    }
    if (convertToFraction(min).ceil(decimals).gt(convertToFraction(max))) {
      throw new ValidationError({ code: 'rangeHasNoValue' }, 'max');
    }
  }
  return {
    unit: duration ? null : validateOptionalText(unit, MAX_UNIT_LENGTH, 'unit'),
    min,
    max,
    decimals,
    duration,
  };
}

/** Drops blank options. The rest must be distinct in any letter case. */
function validateOptions(options: readonly string[]): string[] {
  const names = options.flatMap(
    option => validateOptionalText(option, TEXT_LIMITS.entryText, 'options') ?? [],
  );
  if (names.length === 0) {
    throw new ValidationError({ code: 'optionsRequired' }, 'options');
  }
  if (new Set(names.map(getNameKey)).size < names.length) {
    throw new ValidationError({ code: 'optionRepeated' }, 'options');
  }
  return names;
}

/** Returns `draft` sanitized, with defaults in the fields that its type does not support. */
export function validateParameterDraft(
  draft: ParameterDraft,
  otherNames: string[],
): ParameterDraft {
  const { type, aggregation, color, groupId } = draft;
  return createParameterDraft({
    name: validateName(draft.name, TEXT_LIMITS.parameterName, otherNames),
    type,
    color,
    groupId,
    ...(TYPE_CAPABILITIES[type].aggregations.includes(aggregation) && { aggregation }),
    ...(type === 'number' && validateNumberFields(draft)),
    ...(type === 'choice' && { options: validateOptions(draft.options ?? []) }),
  });
}
