import { group } from 'd3-array';
import { readParameterEntryPages } from '../../db/entryPages';
import { getSettings } from '../../db/settings';
import { parameterTable } from '../../db/tables';
import { countAvailableSlots, hasProEntitlement } from '../../domain/entitlement';
import { type Checkpoint, forEachInBatches } from '../../domain/spreadsheet/checkpoint';
import { createDuplicateMatcher } from '../../domain/spreadsheet/duplicates';
import { planImport } from '../../domain/spreadsheet/plan';
import type {
  ColumnPlan,
  ImportChoices,
  ImportPlan,
  PlannedEntry,
} from '../../domain/spreadsheet/types';
import { i18n } from '../../i18n';
import type { SqlExecutor } from '../../services/sql';
import type { ActionContext } from '../actionContext';
import type { TransferMonitor } from '../transfer/monitor';
import { createCheckpoint } from './checkpoint';
import type { SpreadsheetFile } from './pickSpreadsheet';

export interface ColumnPreview extends ColumnPlan {
  /** The `entries` that are not stored yet. */
  newEntries: PlannedEntry[];
}

export interface SpreadsheetPreview extends ImportPlan {
  columns: ColumnPreview[];
  /** The new parameters that will arrive archived because of the free limit. */
  archivedNames: string[];
}

const PLANNING_SHARE = 0.8;
// One instant can count towards other days under another UTC offset and day start.
const DAY_MARGIN = 3;

async function findNewEntries(
  db: SqlExecutor,
  { columns, dayRange }: ImportPlan,
  checkpoint: Checkpoint,
): Promise<ColumnPreview[]> {
  const previews = columns.map(column => ({ ...column, newEntries: column.entries }));
  const previewsByParameterId = group(previews, ({ target }) =>
    target.role === 'existing' ? target.parameterId : null,
  );
  for (const [parameterId, parameterColumns] of previewsByParameterId) {
    if (parameterId === null || dayRange === null) {
      continue;
    }
    const matcher = createDuplicateMatcher();
    const range = {
      startDay: dayRange.startDay - DAY_MARGIN,
      endDay: dayRange.endDay + DAY_MARGIN,
    };
    await readParameterEntryPages(db, parameterId, range, entries =>
      forEachInBatches(entries, checkpoint, matcher.addStoredEntry),
    );
    for (const column of parameterColumns) {
      column.newEntries = [];
      await forEachInBatches(column.entries, checkpoint, entry => {
        if (!matcher.matchEntry(entry)) {
          column.newEntries.push(entry);
        }
      });
    }
  }
  return previews;
}

/** Completes `plan` with what depends on the stored entries and on the free limit. */
export async function comparePlanWithStore(
  db: SqlExecutor,
  plan: ImportPlan,
  nowMs: number,
  checkpoint: Checkpoint,
): Promise<SpreadsheetPreview> {
  const [parameters, settings] = await Promise.all([parameterTable.list(db), getSettings(db)]);
  const slotCount = countAvailableSlots(parameters, hasProEntitlement(settings, nowMs));
  const newNames = plan.columns.flatMap(({ target, entries }) =>
    target.role === 'new' && entries.length > 0 ? [target.name] : [],
  );
  const columns = await findNewEntries(db, plan, checkpoint);
  return { ...plan, columns, archivedNames: newNames.slice(slotCount) };
}

/** What importing `file` under `choices` would add. Writes nothing. */
export async function previewSpreadsheet(
  { store, services: { clock } }: ActionContext,
  file: SpreadsheetFile,
  choices: ImportChoices,
  monitor: TransferMonitor,
): Promise<SpreadsheetPreview> {
  const checkpoint = createCheckpoint(monitor, clock);
  const planContext = {
    parameters: await store.read(parameterTable.list),
    zone: clock,
    currentYear: new Date(clock.getNowMs()).getUTCFullYear(),
    getUntitledName: (columnNumber: number) =>
      i18n.t('spreadsheet.untitledColumn', { columnNumber }),
  };
  const plan = await planImport(file.table, choices, planContext, ratio =>
    checkpoint(ratio * PLANNING_SHARE),
  );
  return store.read(db =>
    comparePlanWithStore(db, plan, clock.getNowMs(), () => checkpoint(PLANNING_SHARE)),
  );
}
