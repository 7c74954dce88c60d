import { Fraction } from 'fraction.js';

export interface NumberMarks {
  decimalMark: string;
  groupMark: string;
}

const MAX_INPUT_LENGTH = 40;
const PLAIN_NUMBER = /^(\d*)(?:[.,](\d*))?$/;
// Inner groups may have two digits, as in the Indian 1,00,000.
const GROUPED_NUMBER: Record<string, RegExp> = {
  ',': /^([1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/,
  '.': /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
};
const SPACE_GROUP_MARK = /(\d)[\s'’](?=\d{3}(?!\d))/g;

/** Splits trimmed `text` into its sign and the rest. */
export function splitSign(text: string): { isNegative: boolean; unsignedText: string } {
  const trimmedText = text.trim();
  return {
    isNegative: /^[-−]/.test(trimmedText),
    unsignedText: trimmedText.replace(/^[-−+]\s*/, ''),
  };
}

/**
 * Parses a typed number exactly, or returns `null`. A comma or a point is the decimal mark, except
 * that the locale's `groupMark` before exactly three digits is a thousands separator.
 */
export function parseTypedNumber(text: string, { groupMark }: NumberMarks): Fraction | null {
  if (text.length > MAX_INPUT_LENGTH) {
    return null;
  }
  const { isNegative, unsignedText } = splitSign(text.replace(SPACE_GROUP_MARK, '$1'));
  const match = GROUPED_NUMBER[groupMark]?.exec(unsignedText) ?? PLAIN_NUMBER.exec(unsignedText);
  const [, integerPart = '', fractionDigits = ''] = match ?? [];
  if (integerPart === '' && fractionDigits === '') {
    return null;
  }
  const magnitude = new Fraction(`0${integerPart.replace(/\D/g, '')}.${fractionDigits}0`);
  return isNegative ? magnitude.neg() : magnitude;
}
