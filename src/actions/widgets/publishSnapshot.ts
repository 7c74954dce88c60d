import { listDaySummaries } from '../../db/daySummaries';
import { listEntries } from '../../db/entries';
import { getSettings } from '../../db/settings';
import { parameterTable, widgetConfigTable } from '../../db/tables';
import { hasProEntitlement } from '../../domain/entitlement';
import { getMaxLatestDay } from '../../domain/entryTime';
import { ALL_DAYS } from '../../domain/periods';
import { createTimestamp, getDay } from '../../domain/time';
import { getWidgetChartRange } from '../../domain/widgets';
import { createFormatter } from '../../i18n/formatter';
import type { Clock } from '../../services/device';
import type { SqlExecutor } from '../../services/sql';
import type { DayNumber, WidgetConfig } from '../../types';
import type { ActionContext } from '../actionContext';
import { buildWidgetSnapshot, type SnapshotInput, type WidgetSource } from './buildSnapshot';

/** Resolves to `null` when the parameter is archived or deleted. */
export async function loadWidgetSource(
  db: SqlExecutor,
  { id, parameterId, display }: Omit<WidgetConfig, 'updatedAt'>,
  today: DayNumber,
): Promise<WidgetSource | null> {
  const [parameter, [latestEntry], days] = await Promise.all([
    parameterTable.find(db, parameterId),
    listEntries(db, parameterId, {
      range: { ...ALL_DAYS, endDay: getMaxLatestDay(today) },
      limit: 1,
    }),
    listDaySummaries(db, parameterId, getWidgetChartRange(today)),
  ]);
  return parameter && !parameter.archived
    ? { id, display, parameter, today, latestEntry, days }
    : null;
}

export async function listWidgetSources(
  db: SqlExecutor,
  today: DayNumber,
): Promise<WidgetSource[]> {
  const configs = await widgetConfigTable.list(db);
  const sources = await Promise.all(configs.map(config => loadWidgetSource(db, config, today)));
  return sources.filter(source => source !== null);
}

async function loadSnapshotInput(db: SqlExecutor, clock: Clock): Promise<SnapshotInput> {
  const settings = await getSettings(db);
  const nowMs = clock.getNowMs();
  const today = getDay(createTimestamp(nowMs, clock), settings.dayStartHour);
  const sources = hasProEntitlement(settings, nowMs) ? await listWidgetSources(db, today) : [];
  return { nowMs, settings, sources };
}

/** Derives the snapshot from the database. Does nothing on a platform without widgets. */
export async function publishWidgetSnapshot(
  { store, services }: ActionContext,
  formatter = createFormatter(services.getLocale()),
): Promise<void> {
  const { widgets, clock } = services;
  if (widgets) {
    const input = await store.read(db => loadSnapshotInput(db, clock));
    await widgets.publish(buildWidgetSnapshot(input, clock, formatter));
  }
}
