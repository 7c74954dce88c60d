// A layer may import only the layers that follow it.
const layers = [
  'navigation',
  'screens',
  'components',
  'context',
  'actions',
  'db',
  'domain',
  'types',
];

const layerRules = layers.slice(1).map((layer, index) => ({
  name: `${layer}-imports-lower-layers-only`,
  from: { path: `^src/${layer}/` },
  to: { path: `^src/(${layers.slice(0, index + 1).join('|')})/` },
}));

const rules = [
  ...layerRules,
  { name: 'no-cycles', from: {}, to: { circular: true } },
  {
    name: 'domain-is-pure',
    from: { path: '^src/(domain|types)/' },
    to: { path: '^src/(services|i18n|theme)/|^node_modules/react' },
  },
  {
    name: 'shared-modules-import-no-ui',
    from: { path: '^src/(services|i18n|theme)/' },
    to: { path: '^src/(navigation|screens|components|context|actions|db)/' },
  },
  {
    name: 'only-entries-import-native',
    from: { path: '^(App|web/|src/(?!native/))' },
    to: { path: '^src/native/' },
  },
  {
    name: 'only-entries-import-browser',
    from: { path: '^(App|index|src/(?!browser/))' },
    to: { path: '^src/browser/' },
  },
  { name: 'releases-import-no-dev-code', from: { pathNot: '^dev/' }, to: { path: '^dev/' } },
];

module.exports = {
  forbidden: rules.map(rule => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '__tests__|^src/test-utils/' },
    tsPreCompilationDeps: true,
  },
};
