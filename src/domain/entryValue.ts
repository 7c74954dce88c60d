import type { Fraction } from 'fraction.js';
import type { EntryValue, Parameter } from '../types';
import { convertToFraction, MAX_ABSOLUTE_VALUE, roundHalfAwayFromZero } from './decimal';
import { parseTypedDuration } from './duration';
import { type NumberMarks, parseTypedNumber } from './numberInput';
import { TEXT_LIMITS } from './text';
import { validateOptionalText, ValidationError, type Violation } from './validation';

export const RATINGS = [1, 2, 3, 4, 5];

/** A number (1 or 0 for yes/no) for the numeric types, and a string for choice and text. */
export type ValueInput = number | Fraction | string;

export type NumberRules = Pick<Parameter, 'min' | 'max' | 'decimals' | 'duration'>;

function rejectValue(violation: Violation): never {
  throw new ValidationError(violation, 'value');
}

/** Parses the text of a number or duration field without rounding it. */
export function parseNumberField(text: string, isDuration: boolean, marks: NumberMarks): Fraction {
  if (text.trim() === '') {
    rejectValue({ code: 'valueRequired' });
  }
  return isDuration
    ? (parseTypedDuration(text, marks) ?? rejectValue({ code: 'invalidDuration' }))
    : (parseTypedNumber(text, marks) ?? rejectValue({ code: 'invalidNumber' }));
}

function assertWithinRange(value: Fraction, { min, max, duration }: NumberRules): void {
  const isBelowMin = min !== null && value.lt(convertToFraction(min));
  const isAboveMax = max !== null && value.gt(convertToFraction(max));
  if (isBelowMin || isAboveMax) {
    rejectValue({ code: 'outOfRange', min, max, duration });
  }
  if (value.abs().gt(MAX_ABSOLUTE_VALUE)) {
    rejectValue({
      code: 'outOfRange',
      min: min ?? -MAX_ABSOLUTE_VALUE,
      max: max ?? MAX_ABSOLUTE_VALUE,
      duration,
    });
  }
}

/** Returns `value` rounded for storage. It must be within range both before and after rounding. */
export function validateNumber(value: Fraction, rules: NumberRules): number {
  const roundedValue = roundHalfAwayFromZero(value, rules.duration ? 0 : rules.decimals);
  assertWithinRange(value, rules);
  assertWithinRange(roundedValue, rules);
  return roundedValue.valueOf();
}

function validateTextValue(parameter: Parameter, input: string): string {
  if (parameter.type === 'choice') {
    return parameter.options?.includes(input) ? input : rejectValue({ code: 'invalidOption' });
  }
  if (parameter.type !== 'text') {
    rejectValue({ code: 'invalidNumber' });
  }
  return (
    validateOptionalText(input, TEXT_LIMITS.entryText, 'value') ??
    rejectValue({ code: 'valueRequired' })
  );
}

function validateNumValue(parameter: Parameter, input: number | Fraction): number {
  const value = input.valueOf();
  switch (parameter.type) {
    case 'number':
      return Number.isFinite(value)
        ? validateNumber(convertToFraction(input), parameter)
        : rejectValue({ code: 'invalidNumber' });
    case 'rating':
      return RATINGS.includes(value) ? value : rejectValue({ code: 'invalidRating' });
    case 'boolean':
      return value === 0 || value === 1 ? value : rejectValue({ code: 'invalidOption' });
    case 'choice':
    case 'text':
      return rejectValue({ code: 'valueRequired' });
  }
}

export function validateEntryValue(parameter: Parameter, input: ValueInput): EntryValue {
  if (input === '') {
    rejectValue({ code: 'valueRequired' });
  }
  return typeof input === 'string'
    ? { numValue: null, textValue: validateTextValue(parameter, input) }
    : { numValue: validateNumValue(parameter, input), textValue: null };
}
