import type { Parameter } from '../types';
import { countCodePoints, getNameKey, sanitizeText } from './text';

/** Each `code` has a message under the same key in the `violations` strings. */
export type Violation =
  | {
      code:
        'valueRequired' | 'invalidNumber' | 'invalidDuration' | 'invalidRating' | 'invalidOption';
    }
  | { code: 'nameRequired' | 'nameTaken' | 'recordMissing' | 'futureTime' | 'parameterLimit' }
  | {
      code:
        | 'maxBelowMin'
        | 'rangeHasNoValue'
        | 'optionsRequired'
        | 'optionRepeated'
        | 'typeLocked'
        | 'typeChanged';
    }
  | { code: 'proRequired' | 'goalUnsupported' | 'targetNotPositive' | 'endBeforeStart' }
  | { code: 'weekdayRequired' }
  | { code: 'textTooLong'; maxLength: number }
  | ({ code: 'outOfRange' } & Pick<Parameter, 'min' | 'max' | 'duration'>);

/** Input that breaks a rule. A form shows the message beside `field`. */
export class ValidationError extends Error {
  constructor(
    readonly violation: Violation,
    readonly field: string | null = null,
  ) {
    super(`Validation failed for field ${field}: ${JSON.stringify(violation)}`);
    this.name = 'ValidationError';
  }
}

/** Returns the sanitized text, or `null` when it is blank. */
export function validateOptionalText(
  text: string | null,
  maxLength: number,
  field: string,
): string | null {
  const sanitizedText = sanitizeText(text ?? '');
  if (countCodePoints(sanitizedText) > maxLength) {
    throw new ValidationError({ code: 'textTooLong', maxLength }, field);
  }
  return sanitizedText === '' ? null : sanitizedText;
}

/** Returns the sanitized name, which must differ case-insensitively from all `otherNames`. */
export function validateName(text: string, maxLength: number, otherNames: string[]): string {
  const name = validateOptionalText(text, maxLength, 'name');
  if (name === null) {
    throw new ValidationError({ code: 'nameRequired' }, 'name');
  }
  if (otherNames.map(getNameKey).includes(getNameKey(name))) {
    throw new ValidationError({ code: 'nameTaken' }, 'name');
  }
  return name;
}
