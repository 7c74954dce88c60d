import { Fraction } from 'fraction.js';
import { MAX_ABSOLUTE_VALUE, MAX_DECIMALS, roundHalfAwayFromZero } from '../../decimal';
import { convertFullWidth } from './words';

export type NumberMark = ',' | '.';
export type MarkRole = 'decimal' | 'thousands';
type MarkRoles = Record<NumberMark, MarkRole>;

/** A number as written, before its column has decided what a mark as in "1,250" means. */
export interface NumberCell {
  /** A JavaScript literal. An ambiguous mark is its decimal point. */
  literal: string;
  /** The roles that the spelling proves. */
  provenRoles: Partial<MarkRoles>;
  ambiguousMark: NumberMark | null;
  unit: string | null;
}

const MAX_CELL_LENGTH = 60;
const INTEGER = /^\d+$/;
// Sign, currency, sign, digits with marks, exponent, unit. A scale such as "/10" is a unit too.
const NUMBER_WITH_UNIT =
  /^'?([-−–+]?)\s*([a-z]{0,2}\p{Sc}|chf|eur|gbp|usd|kr|)\s*([-−–]?)((?:\d|[.,]\d)(?:[\d.,'’\s]*[\d.,])?)(e[-+]?\d{1,3})?\s*([\p{L}\p{Sc}%°][\p{L}%°²³/.\s]{0,15}|\/\s?(?:5|10|100|km|mi))?$/iu;
const ACCOUNTING_NEGATIVE = /^\((.+)\)$/;
const AMBIGUOUS_DIGITS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const UNGROUPED_DIGITS = /^(\d*)()(?:([.,])(\d*))?$/;
// Inner groups have two digits in the Indian 1,00,000.
const GROUPED_DIGITS = /^([1-9]\d{0,2}([.,'’\s])(?:\d{3}\2|\d\d,)*\d{3})(?:(?!\2)([.,])(\d*))?$/;

function getProvenRoles(groupMark: string, decimalMark: string | undefined): Partial<MarkRoles> {
  if (groupMark === ',') {
    return { ',': 'thousands', '.': 'decimal' };
  }
  if (groupMark === '.') {
    return { ',': 'decimal', '.': 'thousands' };
  }
  return decimalMark ? { [decimalMark]: 'decimal' } : {};
}

export function parseNumberCell(text: string): NumberCell | null {
  if (text.length > MAX_CELL_LENGTH) {
    return null;
  }
  if (INTEGER.test(text)) {
    return { literal: text, provenRoles: {}, ambiguousMark: null, unit: null };
  }
  const [, outerSign, currency, innerSign, digits, exponent = '', suffix] =
    NUMBER_WITH_UNIT.exec(convertFullWidth(text).replace(ACCOUNTING_NEGATIVE, '-$1')) ?? [];
  const match = digits && (UNGROUPED_DIGITS.exec(digits) ?? GROUPED_DIGITS.exec(digits));
  if (!match) {
    return null;
  }
  const [, integerPart = '', groupMark = '', decimalMark, fractionDigits] = match;
  const sign = innerSign || (outerSign && outerSign !== '+') ? '-' : '';
  const fractionPart = fractionDigits ? `.${fractionDigits}` : '';
  const isAmbiguous = exponent === '' && AMBIGUOUS_DIGITS.test(digits);
  return {
    literal: `${sign}${integerPart.replace(/\D/g, '') || '0'}${fractionPart}${exponent}`,
    provenRoles: isAmbiguous ? {} : getProvenRoles(groupMark, decimalMark),
    ambiguousMark: isAmbiguous ? (decimalMark as NumberMark) : null,
    unit: suffix || currency || null,
  };
}

/** The JavaScript literal of `cell` in a column whose marks have `roles`. */
export function resolveLiteral({ literal, ambiguousMark }: NumberCell, roles: MarkRoles): string {
  return ambiguousMark && roles[ambiguousMark] === 'thousands' ? literal.replace('.', '') : literal;
}

/** The decimal places that `literal` is written with; trailing zeros count. */
export function countDecimals(literal: string): number {
  const [, fractionDigits = '', exponent = '0'] = /^-?\d+\.?(\d*)e?(.+)?$/i.exec(literal) ?? [];
  return Math.max(0, fractionDigits.length - Number(exponent));
}

export function convertLiteralToFraction(literal: string): Fraction {
  const [mantissa = '0', exponent = '0'] = literal.split(/e/i);
  const value = new Fraction(mantissa);
  return exponent === '0' ? value : value.mul(new Fraction(10).pow(Number(exponent)));
}

interface RoundedNumber {
  value: number;
  isRounded: boolean;
}

export function roundFraction(exactValue: Fraction, decimals: number): RoundedNumber {
  const roundedValue = roundHalfAwayFromZero(exactValue, decimals);
  return { value: roundedValue.valueOf(), isRounded: !roundedValue.equals(exactValue) };
}

/** Rounds `literal` to the decimals that can be stored. */
export function roundLiteral(literal: string): RoundedNumber {
  // Adding 0 turns a negative zero into 0.
  const value = Number(literal) + 0;
  return countDecimals(literal) <= MAX_DECIMALS || Math.abs(value) > MAX_ABSOLUTE_VALUE
    ? { value, isRounded: false }
    : roundFraction(convertLiteralToFraction(literal), MAX_DECIMALS);
}
