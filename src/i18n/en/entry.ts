export const entry = {
  quickValueLabel: 'Log {{name}}: {{value}}',
  savedToast: '{{name}}: {{value}}',
  addedToast: '{{name}} {{value}}',
};
