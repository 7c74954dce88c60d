import { memoize } from '../../memoize';
import { unescapeFormula } from '../../transfer/formulaEscape';
import { describeMeasure } from '../layout/layout';
import { createHeaderGetter, createNoteSource, hasHeaders, type Preset } from './preset';

const HEADER_KEYS = ['parameter', 'timestamp', 'value', 'note'];

export const DAYNOTCH_PRESET: Preset = {
  id: 'daynotch',
  isMatch: section =>
    hasHeaders(section, ...HEADER_KEYS) &&
    section.headers.filter(Boolean).length === HEADER_KEYS.length,
  createLayout(section) {
    const getName = createHeaderGetter(section, 'parameter');
    const getValue = createHeaderGetter(section, 'value');
    const getMeasure = memoize((name: string) =>
      describeMeasure(unescapeFormula(name) || getValue(section.headers), 0, {
        hasPlainNumbers: true,
        isVerbatim: true,
      }),
    );
    return {
      getDateText: createHeaderGetter(section, 'timestamp'),
      hasExactTimestamps: true,
      sources: [
        (cells, addCell) => addCell(getMeasure(getName(cells)), unescapeFormula(getValue(cells))),
        createNoteSource(section, 'note', unescapeFormula),
      ],
    };
  },
};
