import { listParameterTags } from '../db/parameterTags';
import { getSettings } from '../db/settings';
import { dashboardCardTable, groupTable, parameterTable, tagTable } from '../db/tables';
import { hasProEntitlement } from '../domain/entitlement';
import { createTimestamp, getDay } from '../domain/time';
import type { Clock } from '../services/device';
import type { SqlExecutor } from '../services/sql';
import type {
  DashboardCard,
  DayNumber,
  Group,
  Parameter,
  ParameterTag,
  Preferences,
  Tag,
} from '../types';

/** The small data set that nearly every screen needs. */
export interface Catalog {
  settings: Preferences;
  today: DayNumber;
  isPro: boolean;
  /** In the user's order, archived ones included. */
  parameters: Parameter[];
  activeParameters: Parameter[];
  groups: Group[];
  tags: Tag[];
  parameterTags: ParameterTag[];
  dashboardCards: DashboardCard[];
}

export async function loadCatalog(db: SqlExecutor, clock: Clock): Promise<Catalog> {
  const [settings, parameters, groups, tags, parameterTags, dashboardCards] = await Promise.all([
    getSettings(db),
    parameterTable.list(db),
    groupTable.list(db),
    tagTable.list(db),
    listParameterTags(db),
    dashboardCardTable.list(db),
  ]);
  const nowMs = clock.getNowMs();
  const { theme, weekStart, dayStartHour } = settings;
  return {
    settings: { theme, weekStart, dayStartHour },
    today: getDay(createTimestamp(nowMs, clock), dayStartHour),
    isPro: hasProEntitlement(settings, nowMs),
    parameters,
    activeParameters: parameters.filter(parameter => !parameter.archived),
    groups,
    tags,
    parameterTags,
    dashboardCards,
  };
}
