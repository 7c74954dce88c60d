import {
  type CellGetter,
  type CellSource,
  createCellGetter,
  createColumnSource,
  describeColumn,
  type Layout,
} from '../layout/layout';
import type { Section } from '../layout/sections';
import type { PresetId } from '../types';

/** The layout of one app's export. */
export interface Preset {
  id: PresetId;
  isMatch(section: Section): boolean;
  createLayout(section: Section): Layout;
}

export function hasHeaders({ headerKeys }: Section, ...requiredKeys: string[]): boolean {
  return requiredKeys.every(key => headerKeys.includes(key));
}

export function createHeaderGetter({ headerKeys }: Section, headerKey: string): CellGetter {
  return createCellGetter(headerKeys.indexOf(headerKey));
}

export function createNoteSource(
  { headers, headerKeys }: Section,
  headerKey: string,
  convertText?: (text: string) => string,
): CellSource {
  const overrides = { defaultRole: 'note', isVerbatim: true } as const;
  const column = describeColumn(headers, headerKeys.indexOf(headerKey), overrides);
  return createColumnSource(column, convertText);
}

/** For apps that write 0 where nothing was recorded. */
export function removeZero(text: string): string {
  return /^0(?:[.,]0*)?$/.test(text) ? '' : text;
}
