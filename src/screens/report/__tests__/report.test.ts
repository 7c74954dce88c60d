import { loadCatalog } from '../../../actions/catalog';
import { loadReport } from '../../../actions/report';
import { createFormatter } from '../../../i18n/formatter';
import { createTestContext } from '../../../test-utils/testContext';
import { renderReportHtml } from '../html/renderReportHtml';
import { buildReportContent } from '../reportContent';

async function buildContent(parameters, { includesNotes = false, extent = 'complete' } = {}) {
  const { store, services } = await createTestContext({ parameters });
  const catalog = await store.read(db => loadCatalog(db, services.clock));
  const parameterIds = catalog.parameters.map(({ id }) => id);
  const selection = { parameterIds, rangeDays: 30, startDate: null, endDate: null, includesNotes };
  const report = await store.read(db => loadReport(db, catalog, selection, extent));
  const formatter = createFormatter(services.getLocale());
  return buildReportContent(report, catalog.groups, {
    formatter,
    today: catalog.today,
    ...catalog.settings,
  });
}

async function listRows(parameters, options) {
  const { tables } = await buildContent(parameters, options);
  return tables[0].rows.map(row => row.slice(1));
}

test('values logged within two minutes share a row', async () => {
  const rows = await listRows([
    {
      name: 'Systolic',
      entries: [
        ['2027-01-20T07:00', 128],
        ['2027-01-20T21:00', 134],
      ],
    },
    {
      name: 'Diastolic',
      entries: [
        ['2027-01-20T07:01', 82],
        ['2027-01-20T21:03', 85],
      ],
    },
  ]);
  expect(rows).toEqual([
    ['07:00', '128', '82'],
    ['21:00', '134', ''],
    ['21:03', '', '85'],
  ]);
});

test('a value stays with its own reading when the one before lacks it', async () => {
  const rows = await listRows([
    { name: 'Pulse', entries: [['2027-01-20T07:01', 61]] },
    {
      name: 'Systolic',
      entries: [
        ['2027-01-20T07:00', 128],
        ['2027-01-20T07:01', 124],
      ],
    },
  ]);
  expect(rows).toEqual([
    ['07:00', '', '128'],
    ['07:01', '61', '124'],
  ]);
});

test('two readings with the same time are two rows', async () => {
  const rows = await listRows([
    {
      name: 'Systolic',
      entries: [
        ['2027-01-20T07:00', 128],
        ['2027-01-20T07:00', 124],
      ],
    },
    {
      name: 'Diastolic',
      entries: [
        ['2027-01-20T07:00', 82],
        ['2027-01-20T07:00', 80],
      ],
    },
  ]);
  expect(rows).toEqual([
    ['07:00', '128', '82'],
    ['07:00', '124', '80'],
  ]);
});

test('several readings a day give morning and evening averages', async () => {
  const entries = [
    ['2027-01-19T07:00', 120],
    ['2027-01-19T21:00', 130],
    ['2027-01-20T11:59', 125],
    ['2027-01-21T00:30', 140],
  ];
  const { sections } = await buildContent([{ name: 'Systolic', entries }]);
  expect(sections[0].dayParts).toMatchObject([
    { label: 'Morning average', value: '122.5' },
    { label: 'Evening average', value: '135' },
  ]);
});

test('one reading a day gives no morning or evening average', async () => {
  const { sections } = await buildContent([
    {
      name: 'Weight',
      entries: [
        ['2027-01-19T07:00', 70],
        ['2027-01-20T21:00', 71],
      ],
    },
  ]);
  expect(sections[0].dayParts).toEqual([]);
});

test.each([false, true])(
  'the file contains notes only when includesNotes is true (%s)',
  async includesNotes => {
    const content = await buildContent(
      [{ name: 'Weight', entries: [['2027-01-19T07:00', 70, 'private remark']] }],
      { includesNotes },
    );
    expect(renderReportHtml(content).includes('private remark')).toBe(includesNotes);
  },
);

test('markup in names, units, values and notes stays text', async () => {
  const text = '"><b>bold</b>';
  const content = await buildContent(
    [
      { name: `A${text}`, unit: text, entries: [['2027-01-19T07:00', 70, text]] },
      { name: `B${text}`, type: 'choice', options: [text], entries: [['2027-01-19T07:00', text]] },
    ],
    { includesNotes: true },
  );
  const html = renderReportHtml(content);
  expect(html).not.toContain('<b>');
  expect(html).toContain('&quot;&gt;&lt;b&gt;bold&lt;/b&gt;');
});

test('a seventh parameter starts a second table', async () => {
  const parameters = [1, 2, 3, 4, 5, 6, 7].map(index => ({
    name: `Measure ${index}`,
    entries: [['2027-01-19T07:00', index]],
  }));
  const { tables } = await buildContent(parameters);
  expect(tables.map(table => table.rows[0].slice(2))).toEqual([
    ['1', '2', '3', '4', '5', '6'],
    ['7'],
  ]);
});

test('the preview holds the latest rows of the complete table', async () => {
  const parameters = [
    {
      name: 'Weight',
      entries: Array.from({ length: 10 }, (_, index) => [
        `2027-01-${10 + index}T07:00`,
        70 + index,
      ]),
    },
  ];
  expect(await listRows(parameters, { extent: 'preview' })).toEqual(
    (await listRows(parameters)).slice(-6),
  );
});

test.each([
  ['avg', false],
  ['sum', true],
])('aggregation %s lists a sum: %s', async (aggregation, expected) => {
  const entries = [['2027-01-20T07:00', 128]];
  const { sections } = await buildContent([{ name: 'Value', aggregation, entries }]);
  expect(sections[0].statistics.some(({ label }) => label === 'Sum')).toBe(expected);
});
