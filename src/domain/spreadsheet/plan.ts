import { groupSort } from 'd3-array';
import type { DayRange, Parameter } from '../../types';
import { getPresetColor } from '../colors';
import { createParameterDraft, MAX_UNIT_LENGTH, type ParameterDraft } from '../parameterDraft';
import { countCodePoints, getNameKey, TEXT_LIMITS, truncateText } from '../text';
import { getDay } from '../time';
import type { ProgressCheckpoint } from './checkpoint';
import { hasHeaderWord } from './headers';
import type { LayoutContext } from './layout/layout';
import { createQuestionnaire, listOpenQuestions } from './questions';
import { readRowTimes, type RowTimeContext } from './rowTimes';
import { readSheet } from './sheet';
import type { Table } from './table';
import { assignTargets, type ColumnAssignment } from './targets';
import type {
  ColumnPlan,
  ImportChoices,
  ImportPlan,
  NewParameterTarget,
  PlannedEntry,
} from './types';
import { type ColumnValues, readColumnValues, type ValueContext } from './values/columnValues';
import { collectNotes } from './values/notes';
import { getValueKind } from './values/valueKind';

interface PlanContext extends Omit<LayoutContext & RowTimeContext, 'questionnaire'> {
  /** The stored parameters, archived ones included. */
  parameters: readonly Parameter[];
}

type ColumnResult = { plan: ColumnPlan } & Pick<ColumnValues, 'problems' | 'adjustments'>;

const SAMPLE_TEXT_COUNT = 3;
// Rarer values are imported too, like the entries of an option that was removed.
const MAX_OPTION_COUNT = 100;

/** The values of `entries` that differ in more than letter case, the most frequent first. */
function listOptions(entries: readonly PlannedEntry[]): string[] {
  const values = groupSort(
    entries,
    sameEntries => -sameEntries.length,
    entry => entry.textValue ?? '',
  ).slice(0, MAX_OPTION_COUNT);
  const keys = values.map(getNameKey);
  return values.filter((value, index) => keys.indexOf(getNameKey(value)) === index);
}

function createDraft(
  { name, kind, unit }: NewParameterTarget,
  { entries, decimals }: ColumnValues,
  color: string,
): ParameterDraft {
  return createParameterDraft({
    name,
    color,
    type: kind === 'duration' ? 'number' : kind,
    duration: kind === 'duration',
    ...(kind === 'number' && { decimals, unit: unit && truncateText(unit, MAX_UNIT_LENGTH) }),
    ...(kind === 'number' && hasHeaderWord('cumulative', name) && { aggregation: 'sum' }),
    ...(kind === 'choice' && { options: listOptions(entries) }),
  });
}

async function planColumn(
  { column, target, includedTarget, suggestion }: ColumnAssignment,
  newColor: string,
  context: PlanContext & ValueContext,
): Promise<ColumnResult> {
  const { key, title } = column;
  const sampleTexts = column.texts
    .slice(0, SAMPLE_TEXT_COUNT)
    .map(text => truncateText(text, TEXT_LIMITS.entryText).replace(/\s+/g, ' '));
  const description = { key, title, target, includedTarget, suggestion, sampleTexts };
  const stored = context.parameters.find(
    ({ id }) => target.role === 'existing' && id === target.parameterId,
  );
  const kind = target.role === 'new' ? target.kind : stored && getValueKind(stored);
  if (!kind) {
    const plan = { ...description, parameter: null, entries: [], isUndecided: false };
    return { plan, problems: [], adjustments: [] };
  }

  const { questions } = context.questionnaire;
  const earlierQuestionCount = questions.length;
  const values = await readColumnValues(column, kind, stored?.options ?? [], context);
  const { entries, problems, adjustments } = values;
  if (target === suggestion && countCodePoints(column.name) > TEXT_LIMITS.parameterName) {
    adjustments.push({ type: 'nameShortened', columnTitle: title, count: 1 });
  }
  const parameter =
    target.role === 'new' ? createDraft(target, values, newColor) : (stored ?? null);
  const isUndecided = listOpenQuestions(questions.slice(earlierQuestionCount)).length > 0;
  return { plan: { ...description, parameter, entries, isUndecided }, problems, adjustments };
}

function getDayRange(columns: readonly ColumnPlan[]): DayRange | null {
  const range = { startDay: Infinity, endDay: -Infinity };
  for (const { entries } of columns) {
    entries.forEach(({ time }) => {
      range.startDay = Math.min(range.startDay, getDay(time, 0));
      range.endDay = Math.max(range.endDay, getDay(time, 0));
    });
  }
  return range.startDay <= range.endDay ? range : null;
}

/** Works out the entries that `table` holds under `choices`, including any already stored. */
export async function planImport(
  table: Table,
  choices: ImportChoices,
  planContext: PlanContext,
  checkpoint: ProgressCheckpoint,
): Promise<ImportPlan> {
  const context = { ...planContext, questionnaire: createQuestionnaire(choices.answers) };
  const sheet = await readSheet(table, context, () => checkpoint(0));
  const rowTimes = await readRowTimes(sheet, context, () => checkpoint(0.25));
  const assignments = assignTargets(sheet.columns, choices.targets, context);
  const notes = await collectNotes(
    assignments.filter(({ target }) => target.role === 'note').map(({ column }) => column),
    () => checkpoint(0.5),
  );

  const results: ColumnResult[] = [];
  for (const [index, assignment] of assignments.entries()) {
    results.push(
      await planColumn(assignment, getPresetColor(context.parameters.length + index), {
        ...context,
        rows: sheet.rows,
        rowTimes,
        consumeNote: notes.consumeNote,
        checkpoint: () => checkpoint(0.5 + (0.5 * index) / assignments.length),
      }),
    );
  }

  const columns = results.map(result => result.plan);
  // Each column reports the same object for a line with an unreadable date.
  const problems = new Set([
    ...sheet.rows.flatMap(row => row.problem ?? []),
    ...results.flatMap(result => result.problems),
  ]);
  return {
    presetId: sheet.presetId,
    questions: context.questionnaire.questions,
    columns,
    problems: [...problems].sort((a, b) => a.lineNumber - b.lineNumber),
    adjustments: [...results.flatMap(result => result.adjustments), ...notes.listAdjustments()],
    dayRange: getDayRange(columns),
  };
}
