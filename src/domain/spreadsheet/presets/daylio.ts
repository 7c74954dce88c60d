import { memoize } from '../../memoize';
import {
  type CellSource,
  createColumnSource,
  describeColumn,
  describeMeasure,
} from '../layout/layout';
import type { Section } from '../layout/sections';
import { createHeaderGetter, createNoteSource, hasHeaders, type Preset } from './preset';

/** From worst to best. The file gives no rank for translated or custom moods. */
const DEFAULT_MOODS = ['awful', 'bad', 'meh', 'good', 'rad'];
const ITEM_SEPARATOR = /\s+\|\s+/;
const SCALE_ITEM = /^(.+?):\s+(.+)$/;
const HTML_ENTITIES: Record<string, string> = { nbsp: ' ', amp: '&', lt: '<', gt: '>', quot: '"' };

function convertHtmlToText(html: string): string {
  return html
    .replace(/<(?:br\s*\/?|\/p|\/div|\/li)>/gi, '\n')
    .replace(/<\/?(?:[abipsu]|em|strong|strike|span|font|div|[ou]l|li)(?:\s[^<>]*)?>/gi, '')
    .replace(/&(nbsp|amp|lt|gt|quot);/g, (entity, name: string) => HTML_ENTITIES[name] ?? entity)
    .trim();
}

function createMoodSource({ headers, headerKeys, rows }: Section): CellSource {
  const index = headerKeys.indexOf('mood');
  const getRating = (mood = '') => DEFAULT_MOODS.indexOf(mood.toLowerCase()) + 1;
  if (rows.some(({ cells }) => cells[index] && getRating(cells[index]) === 0)) {
    return createColumnSource(describeColumn(headers, index, { kind: 'choice' }));
  }
  const column = describeColumn(headers, index, { kind: 'rating' });
  return createColumnSource(column, mood => mood && String(getRating(mood)));
}

/** Each activity is an entry of one choice parameter. */
function createActivitySource({ headers, headerKeys }: Section): CellSource {
  const column = describeColumn(headers, headerKeys.indexOf('activities'), { kind: 'choice' });
  return (cells, addCell) =>
    cells[column.index]?.split(ITEM_SEPARATOR).forEach(activity => addCell(column, activity));
}

function createScaleSource({ headerKeys }: Section): CellSource {
  const index = headerKeys.indexOf('scales');
  const getMeasure = memoize((name: string) => describeMeasure(name, index));
  return (cells, addCell) =>
    cells[index]?.split(ITEM_SEPARATOR).forEach(item => {
      const [, name = item, value = ''] = SCALE_ITEM.exec(item) ?? [];
      // "7/10 points" is 7, and "0:40" is in hours and minutes.
      addCell(
        getMeasure(name),
        value.replace(/^([\d.,-]+)\/\d.*$/, '$1').replace(/^\d+:\d\d$/, '$&:00'),
      );
    });
}

export const DAYLIO_PRESET: Preset = {
  id: 'daylio',
  isMatch: section =>
    hasHeaders(section, 'weekday', 'time', 'mood', 'activities') &&
    (hasHeaders(section, 'fulldate') || hasHeaders(section, 'year', 'date')),
  createLayout(section) {
    const getFullDate = createHeaderGetter(section, 'fulldate');
    const getDayAndMonth = createHeaderGetter(section, 'date');
    const getYear = createHeaderGetter(section, 'year');
    return {
      getDateText: cells =>
        getFullDate(cells) || `${getDayAndMonth(cells)} ${getYear(cells)}`.trim(),
      getTimeText: createHeaderGetter(section, 'time'),
      sources: [
        createMoodSource(section),
        createActivitySource(section),
        createScaleSource(section),
        createNoteSource(section, 'notetitle'),
        createNoteSource(section, 'note', convertHtmlToText),
      ],
    };
  },
};
