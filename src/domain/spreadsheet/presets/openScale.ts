import { formatName } from '../headers';
import { createColumnSource, describeColumn } from '../layout/layout';
import type { Section } from '../layout/sections';
import {
  createHeaderGetter,
  createNoteSource,
  hasHeaders,
  type Preset,
  removeZero,
} from './preset';

const NON_MEASURE_KEYS = ['datetime', 'date', 'time', 'comment', ''];
const ACRONYM = /^(?:bmi|bmr|lb[mw]|tdee|wht?r)$/i;

function isVersion2(section: Section): boolean {
  return hasHeaders(section, 'datetime', 'weight', 'fat', 'water', 'muscle', 'comment');
}

/** "BODY_FAT" gives "Body fat", and "visceralFat" gives "Visceral fat". */
function formatMeasureName(header: string): string {
  return ACRONYM.test(header)
    ? header.toUpperCase()
    : formatName(header.replace(/([a-z])([A-Z])/g, '$1 $2').toLowerCase());
}

export const OPEN_SCALE_PRESET: Preset = {
  id: 'openScale',
  isMatch: section =>
    isVersion2(section) ||
    ['DATE', 'TIME', 'WEIGHT', 'BODY_FAT'].every(header => section.headers.includes(header)),
  createLayout(section) {
    const { headers, headerKeys } = section;
    const measureSources = headers.flatMap((header, index) => {
      if (NON_MEASURE_KEYS.includes(headerKeys[index] ?? '')) {
        return [];
      }
      const overrides = { name: formatMeasureName(header), hasPlainNumbers: true };
      const column = describeColumn(headers, index, overrides);
      return [createColumnSource(column, isVersion2(section) ? removeZero : undefined)];
    });
    return {
      getDateText: createHeaderGetter(section, isVersion2(section) ? 'datetime' : 'date'),
      getTimeText: createHeaderGetter(section, 'time'),
      // Before October 2019 it wrote dd.MM.yyyy. Slashes come from a spreadsheet program.
      dateOrder: section.samples[headerKeys.indexOf('datetime')]?.[0]?.includes('.')
        ? 'dayFirst'
        : undefined,
      sources: [...measureSources, createNoteSource(section, 'comment')],
    };
  },
};
