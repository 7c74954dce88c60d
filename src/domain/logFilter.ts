import { group } from 'd3-array';
import type { Group, Parameter, ParameterTag } from '../types';
import { matchesName } from './text';

/** An empty list does not restrict. `null` in `groupIds` selects the ungrouped parameters. */
export interface LogFilter {
  groupIds: (string | null)[];
  tagIds: string[];
}

export interface LogSection {
  group: Group | null;
  parameters: Parameter[];
}

export const EMPTY_LOG_FILTER: LogFilter = { groupIds: [], tagIds: [] };

/** Keeps parameters that are in any selected group, have any selected tag and match `searchText`. */
export function filterParameters(
  parameters: readonly Parameter[],
  parameterTags: readonly ParameterTag[],
  { groupIds, tagIds }: LogFilter,
  searchText: string,
): Parameter[] {
  const taggedIds = new Set(
    parameterTags.filter(link => tagIds.includes(link.tagId)).map(link => link.parameterId),
  );
  return parameters.filter(
    ({ id, groupId, name }) =>
      (groupIds.length === 0 || groupIds.includes(groupId)) &&
      (tagIds.length === 0 || taggedIds.has(id)) &&
      (searchText === '' || matchesName(name, searchText)),
  );
}

/** One section for each of `groups` that has parameters, then one for the ungrouped parameters. */
export function groupIntoSections(
  parameters: readonly Parameter[],
  groups: readonly Group[],
): LogSection[] {
  const parametersByGroupId = group(parameters, parameter => parameter.groupId);
  return [...groups, null]
    .map(sectionGroup => ({
      group: sectionGroup,
      parameters: parametersByGroupId.get(sectionGroup?.id ?? null) ?? [],
    }))
    .filter(section => section.parameters.length > 0);
}
