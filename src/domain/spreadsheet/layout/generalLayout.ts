import {
  chooseDateColumn,
  type ColumnGroup,
  createColumnGroup,
  listDateIndexes,
} from './dateColumns';
import type { Layout, LayoutContext } from './layout';
import type { Section } from './sections';
import { chooseTimeColumn, createTimeGroup } from './timeColumns';
import { createValueSources } from './valueSources';

/** Value columns that share one date and time. */
interface Block {
  date: ColumnGroup;
  time: ColumnGroup | null;
  valueIndexes: number[];
}

/** The date columns of tables that stand to the right of the first: "Date, Weight, , Date, Steps". */
function listSideTableIndexes({ headers, samples }: Section, dateIndexes: number[]): number[] {
  const [firstIndex = 0, ...laterIndexes] = dateIndexes;
  return laterIndexes.filter(index => {
    const followsGap = headers[index - 1] === '' && samples[index - 1]?.length === 0;
    return followsGap || (headers[index] !== '' && headers[index] === headers[firstIndex]);
  });
}

/**
 * The layouts of a section that no preset recognizes: one for each table that stands beside another,
 * and for each repeated time column. There are none without a date column.
 */
export function detectLayouts(section: Section, context: LayoutContext): Layout[] {
  const dateIndexes = listDateIndexes(section);
  const sideTableIndexes = listSideTableIndexes(section, dateIndexes);
  const firstTableEnd = sideTableIndexes[0] ?? section.headers.length;
  const firstTable = { ...section, headers: section.headers.slice(0, firstTableEnd) };
  const firstDateIndexes = dateIndexes.filter(index => index < firstTableEnd);
  const date = chooseDateColumn(firstTable, firstDateIndexes, context);
  if (!date) {
    return [];
  }
  const time = chooseTimeColumn(firstTable, date, context);
  const timeHeader = section.headers[time?.indexes[0] ?? -1];

  let block: Block = { date, time, valueIndexes: [] };
  const blocks = [block];
  section.headers.forEach((header, index) => {
    if (block.date.indexes.includes(index) || block.time?.indexes.includes(index)) {
      return;
    }
    if (sideTableIndexes.includes(index)) {
      block = { date: createColumnGroup(index), time: null, valueIndexes: [] };
      blocks.push(block);
    } else if (header !== '' && header === timeHeader) {
      block = { date: block.date, time: createTimeGroup(section, index), valueIndexes: [] };
      blocks.push(block);
    } else {
      block.valueIndexes.push(index);
    }
  });
  return blocks.map(({ date: blockDate, time: blockTime, valueIndexes }) => ({
    getDateText: blockDate.getText,
    getTimeText: blockTime?.getText,
    sources: createValueSources(section, valueIndexes, dateIndexes, context),
  }));
}
