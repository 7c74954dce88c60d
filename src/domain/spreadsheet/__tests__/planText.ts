import { createTestClock } from '../../../test-utils/testClock';
import { formatIsoTimestamp } from '../../isoTimestamp';
import { planImport } from '../plan';
import { listOpenQuestions } from '../questions';
import { parseTable } from '../table';

const checkpoint = async () => {};

/** Plans the import of `text` in Berlin. `answers` is keyed by question topic. */
export async function planText(text, { answers = {}, parameters = [], zone } = {}) {
  const table = await parseTable(text, checkpoint);
  const context = {
    parameters,
    zone: zone ?? createTestClock('2027-01-21T14:30:00+01:00', 'Europe/Berlin'),
    currentYear: 2027,
    getUntitledName: columnNumber => `Column ${columnNumber}`,
  };
  const choices = { answers: {}, targets: {} };
  for (;;) {
    const plan = await planImport(table, choices, context, checkpoint);
    const question = plan.questions.find(
      ({ id, topic }) => topic in answers && !(id in choices.answers),
    );
    if (!question) {
      return plan;
    }
    choices.answers[question.id] = answers[question.topic];
  }
}

export function findColumn(plan, name) {
  return plan.columns.find(column => column.parameter?.name === name);
}

/** The values of each imported column, by parameter name. */
export function getValues(plan) {
  return Object.fromEntries(
    plan.columns
      .filter(column => column.parameter)
      .map(({ parameter, entries }) => [
        parameter.name,
        entries.map(entry => entry.numValue ?? entry.textValue),
      ]),
  );
}

/** The timestamps of a column, or its dates where the entries have no time. */
export function listTimes(plan, name = plan.columns[0].parameter.name) {
  return findColumn(plan, name).entries.map(({ time }) =>
    formatIsoTimestamp(time).slice(0, time.dateOnly ? 10 : undefined),
  );
}

export function listNotes(plan, name) {
  return findColumn(plan, name).entries.map(entry => entry.note);
}

export function listOpenTopics(plan) {
  return listOpenQuestions(plan.questions).map(question => question.topic);
}

export function listProblems(plan) {
  return plan.problems.map(({ lineNumber, cause }) => [lineNumber, cause]);
}
