import { memoize } from '../../memoize';
import { type CellSource, describeColumn, describeMeasure } from '../layout/layout';
import { createHeaderGetter, createNoteSource, hasHeaders, type Preset } from './preset';

// Files without a Label column append the label to the value: "2.0:Good", "0:20:00:Easy".
const VALUE_WITH_LABEL = /^(-?\d+:-?\d\d?:-?\d\d?|[^:]*)(?::([\s\S]*))?$/;

/** Each part of a negative duration carries the sign: "-1:-30:00" is -1:30:00. */
function normalizeDuration(text: string): string {
  if (!text.includes(':') || !text.includes('-')) {
    return text;
  }
  const parts = text.split(':').map(part => part.replace('-', '').padStart(2, '0'));
  return `-${parts.join(':')}`;
}

export const TRACK_AND_GRAPH_PRESET: Preset = {
  id: 'trackAndGraph',
  isMatch: section => hasHeaders(section, 'featurename', 'timestamp', 'value'),
  createLayout(section) {
    const getName = createHeaderGetter(section, 'featurename');
    const getValue = createHeaderGetter(section, 'value');
    const getLabel = createHeaderGetter(section, 'label');
    const getMeasure = memoize((name: string) =>
      describeMeasure(name || getValue(section.headers), 0, { hasPlainNumbers: true }),
    );
    const labelColumn = describeColumn(['', 'Label'], 1, { defaultRole: 'note' });
    const addValueAndLabel: CellSource = (cells, addCell) => {
      const [, value = '', appendedLabel = ''] = VALUE_WITH_LABEL.exec(getValue(cells)) ?? [];
      addCell(getMeasure(getName(cells)), normalizeDuration(value));
      addCell(labelColumn, getLabel(cells) || appendedLabel);
    };
    return {
      getDateText: createHeaderGetter(section, 'timestamp'),
      hasExactTimestamps: true,
      sources: [addValueAndLabel, createNoteSource(section, 'note')],
    };
  },
};
