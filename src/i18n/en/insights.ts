export const insights = {
  outcome: 'What goes with',
  outcomeHint: 'A number, yes/no or rating parameter',
  unsupportedOutcome: '{{name}} has no number to compare, so another parameter is shown.',
  unlogged: {
    title: 'Unlogged days count as “no”',
    summary: 'For {{names}}',
    none: 'For no parameter: only logged days are used',
    explanation:
      'Choose the parameters that you log only when they happen. For the others, a day without an entry is left out.',
    outcomeHint:
      'If you log {{name}} only when it happens, add it above, so that the days without it count too.',
    asNo: 'No entry means “no”',
    asZero: 'No entry means 0',
  },
  findingCount_one: '{{count}} pattern',
  findingCount_other: '{{count}} patterns',
  coverage_one: 'Compared with {{count}} parameter, {{range}}.',
  coverage_other: 'Compared with {{count}} parameters, {{range}}.',
  showMore: 'Show more patterns',
  lags: { sameDay: 'Same day', dayBefore: 'Day before' },
  headline: {
    level: { up: 'Higher {{outcome}} {{condition}}', down: 'Lower {{outcome}} {{condition}}' },
    event: {
      up: '{{outcome}} more often {{condition}}',
      down: '{{outcome}} less often {{condition}}',
    },
  },
  condition: {
    level: { sameDay: 'with higher {{factor}}', dayBefore: 'the day after higher {{factor}}' },
    event: { sameDay: 'with {{factor}}', dayBefore: 'the day after {{factor}}' },
  },
  groups: {
    mean: '{{measure}} averaged {{withMean}} on the {{withDays}} and {{withoutMean}} on the {{withoutDays}}.',
    share:
      '{{measure}} was “yes” on {{withMean}} of the {{withDays}} and {{withoutMean}} of the {{withoutDays}}.',
    withDays: {
      with: '{{dayCount}} days with {{event}}',
      after: '{{dayCount}} days that followed {{event}}',
      before: '{{dayCount}} days followed by {{event}}',
    },
    withoutDays: {
      with: '{{dayCount}} without',
      after: '{{dayCount}} other days',
      before: '{{dayCount}} other days',
    },
    otherOptionDays: {
      with: '{{dayCount}} with other {{parameter}} entries',
      after: '{{dayCount}} that followed other {{parameter}} entries',
    },
    withLabel: {
      with: 'With {{event}}',
      after: 'Day after {{event}}',
      before: 'Day before {{event}}',
    },
    withoutLabel: 'Other days',
    difference: 'Difference',
    percentagePoints: 'points',
  },
  correlation: {
    sameDay:
      'Across {{dayCount}} days, {{outcome}} tended to be {{tendency}} when {{factor}} was higher.',
    dayBefore:
      'Across {{dayCount}} days, {{outcome}} tended to be {{tendency}} when {{factor}} was higher the day before.',
    tendencies: { up: 'higher', down: 'lower' },
    name: 'Correlation',
    lineKey: '— Average',
    verticalAxis: '↑ {{name}}',
    horizontalAxis: '{{name}} →',
  },
  intervalName: '95% interval',
  interval: '{{lowerBound}} to {{upperBound}}',
  adjustedNote: 'Slow trends and weekday habits are taken out of these figures.',
  disclaimer:
    'These are patterns in your own entries. They don’t show that one thing causes another, and they aren’t medical advice.',
  nothing: {
    title: 'Nothing stands out',
    message:
      'Nothing goes with {{outcome}} more than chance, a slow trend or the day of the week would explain. More days can bring out smaller patterns.',
  },
  tooFewDays: {
    title_one: 'At least {{count}} more day',
    title_other: 'At least {{count}} more days',
    message: 'Keep logging {{outcome}} and {{factor}} on the same days.',
    progress: 'Days logged',
  },
  shortfalls: {
    title: 'Needs more days',
    rule: 'A comparison needs {{pairedDays}} finished days on which both are known. For a yes or no, that includes {{groupDays}} days of each.',
  },
  noParameters: {
    title: 'Track two things to compare them',
    message:
      'Insights looks for what goes with a number, rating or yes/no, such as Mood with Sleep.',
  },
};
