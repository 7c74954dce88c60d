export const compare = {
  picker: {
    title: 'Choose parameters',
    selectedCount: '{{count}} of {{maxCount}} chosen',
    limit: 'You can choose up to {{maxCount}} parameters. Remove one to add another.',
    search: 'Find a parameter',
    noMatch: 'No parameter has that name.',
    archived: 'Archived',
  },
};
