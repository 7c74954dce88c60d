export const search = {
  fieldLabel: 'Search notes and text entries',
  recent: 'Latest notes and text entries',
  resultCount_one: '{{countText}} result',
  resultCount_other: '{{countText}} results',
  partialResultCount: 'More than {{countText}} results',
  noMatchTitle: 'No results',
  noMatchMessage: 'No note or text entry contains “{{searchText}}”. Try fewer or shorter words.',
  emptyTitle: 'Nothing to search yet',
  emptyMessage: 'Add a note to any entry, or log a text parameter, and you can find it here.',
};
