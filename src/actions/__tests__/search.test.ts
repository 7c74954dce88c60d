import { createTestContext } from '../../test-utils/testContext';
import { loadSearchResults } from '../search';

async function runSearch(parameters, searchText, limit = 50) {
  const { store } = await createTestContext({ parameters });
  return store.read(db => loadSearchResults(db, searchText, limit));
}

async function searchNotes(notes, searchText) {
  const entries = notes.map(note => ['2026-05-01T08:00', 1, note]);
  const results = await runSearch([{ name: 'Weight', entries }], searchText);
  return results.entries.map(entry => entry.note);
}

test.each([
  ['DINNER', 'After a late dinner'],
  ['éclair', 'ÉCLAIR'],
  ['ГОЛОВА', 'болит голова'],
  ['ΠΌΝΟΣ', 'πόνος'],
  ['STRASSE', 'Straße'],
  ['straße', 'STRASSE'],
  ['istanbul', 'İstanbul'],
  ['café', 'Cafe\u0301'],
  ['didn’t', "Didn't sleep"],
  ['🏃', 'Run 🏃'],
])('"%s" finds "%s"', async (searchText, note) => {
  expect(await searchNotes([note, 'unrelated'], searchText)).toEqual([note]);
});

test.each(['%', '_', '*', '?', '[', ']', '[a-z]', '[^x]', '^', '-', '\\', '"', "';--"])(
  '%s is matched literally',
  async searchText => {
    expect(await searchNotes([`a${searchText}b`, 'axb'], searchText)).toEqual([`a${searchText}b`]);
  },
);

test('every word must occur, in any order', async () => {
  expect(await searchNotes(['late\ndinner', 'late lunch'], 'dinner  late')).toEqual([
    'late\ndinner',
  ]);
});

test('free text is searched and choice values are not', async () => {
  const { entries } = await runSearch(
    [
      { name: 'Journal', type: 'text', entries: [['2026-05-01T08:00', 'A long run']] },
      { name: 'Workout', type: 'choice', entries: [['2026-05-01T09:00', 'Run']] },
    ],
    'run',
  );
  expect(entries.map(entry => entry.parameterId)).toEqual(['journal']);
});

test('an entry whose text and note both match is listed once', async () => {
  const { entries } = await runSearch(
    [{ name: 'Journal', type: 'text', entries: [['2026-05-01T08:00', 'rain', 'more rain']] }],
    'rain',
  );
  expect(entries).toHaveLength(1);
});

describe('with matches in several parameters', () => {
  const parameters = [
    {
      name: 'Journal',
      type: 'text',
      entries: [
        ['2026-05-02T22:00', 'rain a'],
        ['2026-05-02T07:00', 'rain c'],
        ['1999-01-01T08:00', 'rain d'],
      ],
    },
    {
      name: 'Weight',
      archived: true,
      entries: [
        ['2026-05-02T08:00', 1, 'rain b'],
        ['2026-05-03T08:00', 1],
      ],
    },
  ];

  test('a page holds the newest matches', async () => {
    const { entries, hasMore } = await runSearch(parameters, 'rain', 2);
    expect(entries.map(entry => entry.textValue ?? entry.note)).toEqual(['rain a', 'rain b']);
    expect(hasMore).toBe(true);
  });

  test('a limit equal to the number of matches leaves no further page', async () => {
    expect((await runSearch(parameters, 'rain', 4)).hasMore).toBe(false);
  });

  test('a blank search lists every note and text entry', async () => {
    expect((await runSearch(parameters, ' ')).entries).toHaveLength(4);
  });
});
