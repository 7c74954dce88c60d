import type { Parameter } from '../types';
import { convertToFraction } from './decimal';
import {
  parseNumberField,
  validateEntryValue,
  validateNumber,
  type ValueInput,
} from './entryValue';
import type { NumberMarks } from './numberInput';
import { ValidationError } from './validation';

/** Converts the text that a form holds for `parameter`; yes/no and ratings are held as digits. */
export function parseValueText(parameter: Parameter, text: string, marks: NumberMarks): ValueInput {
  const { type, duration } = parameter;
  if (type === 'number') {
    return parseNumberField(text, duration, marks);
  }
  if (text === '' && type !== 'text') {
    const code = type === 'rating' ? 'invalidRating' : 'invalidOption';
    throw new ValidationError({ code }, 'value');
  }
  return type === 'choice' || type === 'text' ? text : Number(text);
}

/** Skips blank fields. A `ValidationError` names the parameter's id as its field. */
export function parseGroupFields(
  fields: readonly { parameter: Parameter; text: string }[],
  marks: NumberMarks,
): { parameterId: string; value: ValueInput }[] {
  const filledFields = fields.filter(({ text }) => text.trim() !== '');
  if (filledFields.length === 0) {
    throw new ValidationError({ code: 'valueRequired' });
  }
  return filledFields.map(({ parameter, text }) => {
    try {
      const value = parseValueText(parameter, text, marks);
      validateEntryValue(parameter, value);
      return { parameterId: parameter.id, value };
    } catch (error) {
      throw error instanceof ValidationError
        ? new ValidationError(error.violation, parameter.id)
        : error;
    }
  });
}

/**
 * The number that Save would store, where `text` does not show it: a rounded value, or a duration,
 * whose text names no unit. Returns `null` for any other text, including invalid text.
 */
export function getAdjustedValue(
  parameter: Parameter,
  text: string,
  marks: NumberMarks,
): number | null {
  try {
    const typedValue = parseNumberField(text, parameter.duration, marks);
    const storedValue = validateNumber(typedValue, parameter);
    const isRounded = !typedValue.equals(convertToFraction(storedValue));
    return parameter.duration || isRounded ? storedValue : null;
  } catch (error) {
    if (error instanceof ValidationError) {
      return null;
    }
    throw error;
  }
}
