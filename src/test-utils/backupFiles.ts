export const OLDER = '2026-01-01T00:00:00Z';
export const NEWER = '2026-06-01T00:00:00Z';

// These builders write only the required fields of the file format.

export function buildFileParameter(id, fields = {}) {
  return {
    id,
    name: id,
    type: 'number',
    decimals: 1,
    aggregation: 'sum',
    color: '#8DC28A',
    archived: false,
    sortOrder: 0,
    createdAt: OLDER,
    ...fields,
  };
}

export function buildFileEntry(id, fields = {}) {
  return {
    id,
    parameterId: 'Weight',
    timestamp: '2026-03-20T18:40:00+01:00',
    numValue: 1,
    createdAt: OLDER,
    ...fields,
  };
}

export function buildFileEntries(count) {
  return Array.from({ length: count }, (_, index) => buildFileEntry(`entry-${index}`));
}

/** The text of a valid backup that has one parameter, `Weight`, unless `sections` replaces it. */
export function buildBackupText(sections = {}) {
  return JSON.stringify({
    schemaVersion: 1,
    exportedAt: NEWER,
    parameters: [buildFileParameter('Weight')],
    groups: [],
    tags: [],
    parameterTags: [],
    entries: [],
    goals: [],
    reminders: [],
    dashboardCards: [],
    chartPresets: [],
    widgetConfigs: [],
    settings: { theme: 'system', weekStart: 1 },
    ...sections,
  });
}
