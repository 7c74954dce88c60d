export const report = {
  parameters: 'Parameters',
  groups: 'Groups',
  noSelection: 'None selected',
  includeNotes: 'Include notes',
  preview: 'Preview',
  print: 'Print',
  share: 'Share report',
  download: 'Download',
  exportCsv: 'CSV',
  exportCsvLabel: 'Export CSV',
  noParameters: {
    title: 'Nothing to report yet',
    message:
      'Once you have logged a few entries, this makes a page that you can print or hand to a doctor.',
  },
  noEntries: {
    title: 'No entries in this selection',
    message: 'Choose other parameters or a longer stretch of time.',
  },
  document: {
    defaultTitle: 'Personal log',
    createdOn: 'Made with Daynotch on {{date}} from self-logged values.',
    noEntries: 'No entries in these dates.',
    chartCaption: {
      entry: 'Each entry',
      day: '{{aggregation}} by day',
      week: '{{aggregation}} by week',
      month: '{{aggregation}} by month',
    },
    dayParts: {
      morning: 'Morning average',
      afternoon: 'Afternoon average',
      evening: 'Evening average',
    },
    timeRange: '{{start}}–{{end}}',
    tableTitle: 'Entries',
    date: 'Date',
    time: 'Time',
    notes: 'Notes',
    tableOmitted:
      'There are too many entries to list. Choose fewer dates for a table, or export them as CSV.',
    previewRows: 'These are the latest rows. The report lists all of them.',
  },
};
