import type { ActionContext } from '../src/actions/actionContext';
import { createId } from '../src/actions/createId';
import { upsertEntries } from '../src/db/entryWrites';
import { replaceParameterTags } from '../src/db/parameterTags';
import { updateSettings } from '../src/db/settings';
import {
  dashboardCardTable,
  goalTable,
  groupTable,
  parameterTable,
  tagTable,
  widgetConfigTable,
} from '../src/db/tables';
import { getPresetColor } from '../src/domain/colors';
import { createParameterDraft } from '../src/domain/parameterDraft';
import { MS_PER_MINUTE, resolveWallClock } from '../src/domain/time';
import type { SqlExecutor } from '../src/services/sql';
import type {
  DashboardCard,
  EntryRecord,
  Goal,
  Parameter,
  Settings,
  Timestamp,
  TimeZone,
  WidgetDisplay,
} from '../src/types';

/** `time` is ISO 8601; without an offset it is in the device's zone. */
export type SeedEntry = [time: string, value: number | string, note?: string];

/** Ids default to the lower-case name with hyphens, such as `vitamin-d`. */
export interface SeedParameter extends Partial<Parameter> {
  name: string;
  group?: string;
  tags?: string[];
  entries?: SeedEntry[];
  /** Defaults to one card with this week's aggregate. */
  cards?: Pick<DashboardCard, 'kind' | 'period'>[];
  goals?: (Pick<Goal, 'comparison' | 'target' | 'period'> & Partial<Goal>)[];
  widgets?: WidgetDisplay[];
}

export interface Seed {
  parameters?: SeedParameter[];
  settings?: Partial<Settings>;
}

function createSlug(name: string): string {
  return name.toLowerCase().replaceAll(' ', '-');
}

function parseSeedTime(time: string, zone: TimeZone): Timestamp {
  const localTime = time.replace(/(Z|[+-]\d\d:\d\d)$/, '');
  const wallClockMs = Date.parse(`${localTime}Z`);
  if (localTime === time) {
    return resolveWallClock(wallClockMs, zone);
  }
  const instantMs = Date.parse(time);
  return { instantMs, offsetMinutes: (wallClockMs - instantMs) / MS_PER_MINUTE };
}

function createSeedEntry(
  parameterId: string,
  [time, value, note]: SeedEntry,
  zone: TimeZone,
): EntryRecord {
  const timestamp = parseSeedTime(time, zone);
  const createdAt = Math.max(timestamp.instantMs, 0);
  return {
    id: createId(createdAt),
    parameterId,
    ...timestamp,
    dateOnly: false,
    numValue: typeof value === 'number' ? value : null,
    textValue: typeof value === 'string' ? value : null,
    note: note ?? null,
    createdAt,
    updatedAt: createdAt,
  };
}

/** A complete parameter with defaults for the fields that `fields` omits. */
export function buildParameter(
  fields: Partial<Parameter> & { name: string },
  index = 0,
): Parameter {
  return {
    id: createSlug(fields.name),
    archived: false,
    sortOrder: index,
    createdAt: 0,
    updatedAt: 0,
    ...createParameterDraft({ color: getPresetColor(index), ...fields }),
    ...fields,
  };
}

async function insertNamedRecords(
  db: SqlExecutor,
  table: typeof groupTable,
  names: string[],
): Promise<void> {
  for (const [sortOrder, name] of [...new Set(names)].entries()) {
    await table.upsert(db, {
      id: createSlug(name),
      name,
      color: getPresetColor(sortOrder),
      sortOrder,
      updatedAt: 0,
    });
  }
}

async function insertSeedParameter(
  db: SqlExecutor,
  seed: SeedParameter,
  index: number,
  zone: TimeZone,
): Promise<void> {
  const {
    group,
    tags = [],
    entries = [],
    cards = [{ kind: 'aggregate', period: 'week' }],
    goals = [],
    widgets = [],
    ...fields
  } = seed;
  const parameter = buildParameter({ groupId: group ? createSlug(group) : null, ...fields }, index);
  const owner = { parameterId: parameter.id, updatedAt: 0 };
  await parameterTable.upsert(db, parameter);
  await replaceParameterTags(db, parameter.id, tags.map(createSlug));
  await upsertEntries(
    db,
    entries.map(entry => createSeedEntry(parameter.id, entry, zone)),
  );
  for (const [cardIndex, card] of cards.entries()) {
    await dashboardCardTable.upsert(db, {
      id: `${parameter.id}-card-${cardIndex}`,
      position: index,
      ...owner,
      ...card,
    });
  }
  for (const display of widgets) {
    await widgetConfigTable.upsert(db, { id: `${parameter.id}-${display}`, display, ...owner });
  }
  for (const [goalIndex, goal] of goals.entries()) {
    await goalTable.upsert(db, {
      id: `${parameter.id}-goal-${goalIndex}`,
      startDate: '2020-01-01',
      endDate: null,
      active: true,
      ...owner,
      ...goal,
    });
  }
}

/** Writes `seed` directly to the tables, without validation or the free limit. */
export function applySeed(
  { store, services }: ActionContext,
  { parameters = [], settings = {} }: Seed,
): Promise<void> {
  return store.write(async db => {
    await updateSettings(db, settings);
    await insertNamedRecords(
      db,
      groupTable,
      parameters.flatMap(parameter => parameter.group ?? []),
    );
    await insertNamedRecords(
      db,
      tagTable,
      parameters.flatMap(parameter => parameter.tags ?? []),
    );
    for (const [index, parameter] of parameters.entries()) {
      await insertSeedParameter(db, parameter, index, services.clock);
    }
  });
}
