import fc from 'fast-check';
import { isBackupNudgeDue } from '../backupNudge';
import { formatIsoTimestamp, tryParseIsoTimestamp } from '../isoTimestamp';
import { MS_PER_DAY } from '../time';
import { escapeFormula, unescapeFormula } from '../transfer/formulaEscape';

const PROPERTY_OPTIONS = { seed: 20270121, numRuns: 500 };

describe('ISO timestamps', () => {
  const timestamps = fc.record({
    instantMs: fc.integer({ min: -6e13, max: 2.5e14 }),
    offsetMinutes: fc.integer({ min: -840, max: 840 }),
  });

  test('the formatted text denotes the same instant for Date.parse', () => {
    const property = fc.property(timestamps, timestamp => {
      expect(Date.parse(formatIsoTimestamp(timestamp))).toBe(timestamp.instantMs);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('parsing inverts formatting', () => {
    const property = fc.property(timestamps, timestamp => {
      expect(tryParseIsoTimestamp(formatIsoTimestamp(timestamp))).toEqual(timestamp);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test.each([
    ['2026-10-20T00:30+02:00', '2026-10-20T00:30:00+02:00'],
    ['2026-10-20 00:30:00.5-0330', '2026-10-20T00:30:00.500-03:30'],
    ['2026-10-20T00:30:00.123456Z', '2026-10-20T00:30:00.123+00:00'],
  ])('%s is read as %s', (text, expected) => {
    expect(formatIsoTimestamp(tryParseIsoTimestamp(text))).toBe(expected);
  });

  test.each([
    '2026-02-29T10:00Z',
    '2026-01-01T24:00Z',
    '2026-01-01T10:00+25:00',
    '2026-01-01T10:00',
  ])('%s is refused', text => {
    expect(tryParseIsoTimestamp(text)).toBeNull();
  });
});

describe('the formula escape', () => {
  test.each(['=A1', '+1', '-1+2', '@SUM(A1)', '\t=A1', ' =A1'])('applies to %j', text => {
    expect(escapeFormula(text)).toBe(`'${text}`);
  });

  test.each(['-2.5', 'a=b', "'tis"])('does not apply to %j', text => {
    expect(escapeFormula(text)).toBe(text);
  });

  test('is reversible for every text', () => {
    const property = fc.property(fc.string({ unit: fc.constantFrom(..."'=-1a \t") }), text => {
      expect(unescapeFormula(escapeFormula(text))).toBe(text);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

test.each([
  [null, 29, false],
  [null, 30, true],
  [40, 69, false],
  [40, 70, true],
])(
  'with a dismissal on day %s, the nudge being due on day %d is %s',
  (dismissalDay, day, expected) => {
    expect(isBackupNudgeDue(0, dismissalDay && dismissalDay * MS_PER_DAY, day * MS_PER_DAY)).toBe(
      expected,
    );
  },
);
