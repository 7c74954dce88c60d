import { listParameterTags } from '../db/parameterTags';
import { getSettings } from '../db/settings';
import { groupTable, parameterTable, tagTable } from '../db/tables';
import { hasProEntitlement } from '../domain/entitlement';
import { createTimestamp, getDay } from '../domain/time';
import type { Clock } from '../services/device';
import type { SqlExecutor } from '../services/sql';
import type { DayNumber, Group, Parameter, ParameterTag, Settings, Tag } from '../types';

/** The small data set that nearly every screen needs. */
export interface Catalog {
  settings: Settings;
  today: DayNumber;
  isPro: boolean;
  /** In the user's order, archived ones included. */
  parameters: Parameter[];
  activeParameters: Parameter[];
  groups: Group[];
  tags: Tag[];
  parameterTags: ParameterTag[];
}

export async function loadCatalog(db: SqlExecutor, clock: Clock): Promise<Catalog> {
  const [settings, parameters, groups, tags, parameterTags] = await Promise.all([
    getSettings(db),
    parameterTable.list(db),
    groupTable.list(db),
    tagTable.list(db),
    listParameterTags(db),
  ]);
  const nowMs = clock.getNowMs();
  return {
    settings,
    today: getDay(createTimestamp(nowMs, clock), settings.dayStartHour),
    isPro: hasProEntitlement(settings, nowMs),
    parameters,
    activeParameters: parameters.filter(parameter => !parameter.archived),
    groups,
    tags,
    parameterTags,
  };
}
