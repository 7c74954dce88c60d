import { UTCDate } from '@date-fns/utc';
import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it as italian } from 'date-fns/locale/it';
import { nl } from 'date-fns/locale/nl';
import { pl } from 'date-fns/locale/pl';
import { pt } from 'date-fns/locale/pt';
import fc from 'fast-check';
import Papa from 'papaparse';
import { validateParameterDraft } from '../../parameterDraft';
import { SpreadsheetFileError } from '../fileError';
import { findColumn, listOpenTopics, planText } from './planText';

const RUN_OPTIONS = { seed: 20240305, numRuns: 400 };
const LOCALES = { de, es, fr, it: italian, nl, pl, pt };
const UTC_ZONE = { getOffsetMinutes: () => 0 };

const dateSpellings = fc.oneof(
  fc.record({
    pattern: fc.constantFrom(
      'yyyy-MM-dd',
      'yyyy/M/d',
      'MMM d, yyyy',
      'dd-MMM-yy',
      'EEEE, MMMM do yyyy',
    ),
  }),
  fc.record({
    pattern: fc.constantFrom('d MMM yyyy', 'EEE d MMM yyyy', 'PPPP'),
    language: fc.constantFrom(...Object.keys(LOCALES)),
  }),
  fc.record({
    pattern: fc.constantFrom('dd/MM/yyyy', 'd.M.yyyy', 'dd.MM.yy', 'd-M-yyyy', 'EEE d/M/yyyy'),
    order: fc.constant('dayFirst'),
  }),
  fc.record({
    pattern: fc.constantFrom('MM/dd/yyyy', 'M/d/yyyy', 'MM-dd-yyyy'),
    order: fc.constant('monthFirst'),
  }),
);

const sheets = fc.record({
  delimiter: fc.constantFrom(',', ';', '\t'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  prefix: fc.constantFrom('', '\uFEFF', 'My log\n\n'),
  quotes: fc.boolean(),
  isDateLast: fc.boolean(),
  dateSpelling: dateSpellings,
  timePattern: fc.constantFrom('', ' HH:mm', ' h:mm a', ', H:mm:ss'),
  marks: fc.constantFrom(['', '.'], ['', ','], [',', '.'], ['.', ','], ['\u00A0', ','], ["'", '.']),
  decimals: fc.integer({ min: 0, max: 4 }),
  suffix: fc.constantFrom('', '%', ' kg'),
  rows: fc.array(
    fc.record({
      day: fc.integer({ min: 11_000, max: 20_800 }),
      minute: fc.integer({ min: 0, max: 1439 }),
      digits: fc.oneof(fc.integer({ min: -99_999, max: 99_999 }), fc.nat(999_999_999)),
    }),
    { minLength: 1, maxLength: 12 },
  ),
});

function getInstantMs({ day, minute }, { timePattern }) {
  return day * 86_400_000 + (timePattern ? minute * 60_000 : 0);
}

function spellNumber(digits, { marks: [groupMark, decimalMark], decimals, suffix }) {
  const [integerPart, ...fractionParts] = (digits / 10 ** decimals).toFixed(decimals).split('.');
  return (
    [integerPart.replace(/\B(?=(\d{3})+$)/g, groupMark), ...fractionParts].join(decimalMark) +
    suffix
  );
}

function spellDate(date, { dateSpelling: { pattern, language }, timePattern }) {
  return (
    format(date, pattern, { locale: LOCALES[language] }) +
    (timePattern && format(date, timePattern))
  );
}

function writeSheet(sheet) {
  const table = [
    ['Date', 'Level'],
    ...sheet.rows.map(row => [
      spellDate(new UTCDate(getInstantMs(row, sheet)), sheet),
      spellNumber(row.digits, sheet),
    ]),
  ];
  const { delimiter, newline, quotes } = sheet;
  const orderedTable = sheet.isDateLast ? table.map(cells => cells.toReversed()) : table;
  return sheet.prefix + Papa.unparse(orderedTable, { delimiter, newline, quotes });
}

test('every spelling is read correctly once the open questions, and no others, are answered', async () => {
  const property = fc.asyncProperty(sheets, async sheet => {
    const text = writeSheet(sheet);
    const trueAnswers = {
      dateOrder: sheet.dateSpelling.order,
      comma: sheet.marks[1] === ',' ? 'decimal' : 'thousands',
      point: sheet.marks[1] === '.' ? 'decimal' : 'thousands',
    };
    const openTopics = listOpenTopics(await planText(text, { zone: UTC_ZONE }));
    const answers = Object.fromEntries(openTopics.map(topic => [topic, trueAnswers[topic]]));
    const plan = await planText(text, { answers, zone: UTC_ZONE });

    expect(listOpenTopics(plan)).toEqual([]);
    expect(
      findColumn(plan, 'Level').entries.map(entry => [entry.time.instantMs, entry.numValue]),
    ).toEqual(sheet.rows.map(row => [getInstantMs(row, sheet), row.digits / 10 ** sheet.decimals]));
  });
  await fc.assert(property, RUN_OPTIONS);
});

test('a damaged sheet gives storable parameters or a named file error', async () => {
  const insertions = fc.array(
    fc.tuple(
      fc.nat(),
      fc.oneof(
        fc.constantFrom('"', ',', ';', '\n', ':', '-', 'e99', '\0'),
        fc.string({ unit: 'binary' }),
      ),
    ),
    { minLength: 1, maxLength: 20 },
  );
  const property = fc.asyncProperty(sheets, insertions, async (sheet, edits) => {
    const text = edits.reduce((result, [position, insertedText]) => {
      const index = position % result.length;
      return result.slice(0, index) + insertedText + result.slice(index);
    }, writeSheet(sheet));
    const validateImport = async () => {
      const { columns } = await planText(text, { zone: UTC_ZONE });
      const drafts = columns
        .filter(column => column.entries.length > 0)
        .map(column => column.parameter);
      drafts.forEach((draft, index) =>
        validateParameterDraft(
          draft,
          drafts.slice(0, index).map(({ name }) => name),
        ),
      );
    };
    const unexpectedError = await validateImport().catch(error =>
      error instanceof SpreadsheetFileError ? undefined : error,
    );
    expect(unexpectedError).toBeUndefined();
  });
  await fc.assert(property, RUN_OPTIONS);
});
