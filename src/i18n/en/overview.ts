export const overview = {
  view: 'View',
  monthRange: '{{first}} – {{last}}',
  cellLabel: '{{name}}, {{period}}: {{value}}',
  heatMapLabel: 'Heat map of {{name}}, {{period}}: {{daysLogged}}',
  emptyTitle: 'Nothing to show yet',
  emptyMessage: 'Create a parameter and log it, and it appears here beside all the others.',
};
