import { formatIsoTimestamp } from '../../isoTimestamp';
import { memoize } from '../../memoize';
import { parseUnixTime } from '../cells/dateCell';
import { formatName } from '../headers';
import {
  type CellGetter,
  type CellSource,
  createCellGetter,
  createColumnSource,
  describeColumn,
  describeMeasure,
} from '../layout/layout';
import type { Section } from '../layout/sections';
import {
  createHeaderGetter,
  createNoteSource,
  hasHeaders,
  type Preset,
  removeZero,
} from './preset';

const TRACKER_TAG = /#([\p{L}\p{N}_]+)(?:\(([^()]*)\))?/gu;

function describeTracker(tag: string) {
  return describeMeasure(tag, 0, { name: formatName(tag), hasPlainNumbers: true });
}

/** `offset` is in minutes behind UTC. */
function createTimestampGetter(section: Section): CellGetter {
  const getEpoch = createHeaderGetter(section, 'epoch');
  const getOffset = createHeaderGetter(section, 'offset');
  return cells => {
    const instantMs = parseUnixTime(getEpoch(cells));
    return instantMs !== null && /^-?\d{1,3}$/.test(getOffset(cells))
      ? formatIsoTimestamp({ instantMs, offsetMinutes: -Number(getOffset(cells)) })
      : getEpoch(cells);
  };
}

/** Nomie 5 has a row per tracker. Nomie 6 has its values inside the note: "#coffee(2)". */
function createTrackerSource(section: Section): CellSource {
  const getTracker = memoize(describeTracker);
  const getTag = createHeaderGetter(section, 'tracker');
  const getValue = createHeaderGetter(section, 'value');
  const getNote = createHeaderGetter(section, 'note');
  const journalColumn = { ...describeTracker('note'), key: 'journal', kind: 'text' } as const;
  const listValues = (cells: readonly string[]): [tag: string, value: string][] => {
    if (getTag(cells)) {
      return getTag(cells) === 'note' ? [] : [[getTag(cells), getValue(cells)]];
    }
    return [...getNote(cells).matchAll(TRACKER_TAG)].map(([, tag = '', value]) => [
      tag,
      value || '1',
    ]);
  };
  return (cells, addCell) => {
    const values = listValues(cells);
    values.forEach(([tag, value]) => addCell(getTracker(tag), value));
    if (values.length === 0) {
      addCell(journalColumn, getNote(cells));
    }
  };
}

export const NOMIE_PRESET: Preset = {
  id: 'nomie',
  isMatch: section => hasHeaders(section, 'epoch', 'start', 'end', 'offset', 'note'),
  createLayout: section => ({
    getDateText: createTimestampGetter(section),
    hasExactTimestamps: true,
    sources: [createTrackerSource(section), createNoteSource(section, 'note')],
  }),
};

export const NOMIE_DAILY_PRESET: Preset = {
  id: 'nomieDaily',
  isMatch: ({ headers, headerKeys }) =>
    headerKeys[0] === 'date' && headers.slice(1).every(header => /^[#@+]\S+$/.test(header)),
  createLayout: ({ headers }) => ({
    getDateText: createCellGetter(0),
    sources: headers.slice(1).map((header, offset) => {
      const name = formatName(header.replace(/^#/, ''));
      const overrides = { name, unit: null, hasPlainNumbers: true };
      return createColumnSource(describeColumn(headers, offset + 1, overrides), removeZero);
    }),
  }),
};
