import { SECONDS_PER_MINUTE } from '../../domain/duration';
import type { Finding } from '../../domain/insights/analysis';
import type { CorrelationEvidence, GroupEvidence } from '../../domain/insights/evidence';
import { i18n } from '../../i18n';
import type { Formatter } from '../../i18n/formatter';
import { type FormattedValue, joinValue } from '../../i18n/valueFormat';
import type { Parameter } from '../../types';

const { t } = i18n;

export interface EvidenceText {
  sentence: string;
  estimateName: string;
  estimate: FormattedValue;
  interval: string;
}

export interface GroupText {
  label: string;
  mean: FormattedValue;
}

export function getLagKey({ lagDays }: Finding): 'sameDay' | 'dayBefore' {
  return lagDays === 0 ? 'sameDay' : 'dayBefore';
}

function getDirectionKey({ evidence }: Finding): 'up' | 'down' {
  return evidence.lowerBound > 0 ? 'up' : 'down';
}

export function formatHeadline(finding: Finding, outcome: Parameter): string {
  const { parameter, option, isBinary } = finding.factor;
  const condition = t(`insights.condition.${isBinary ? 'event' : 'level'}.${getLagKey(finding)}`, {
    factor: option ?? parameter.name,
  });
  const outcomeKind = outcome.type === 'boolean' ? 'event' : 'level';
  return t(`insights.headline.${outcomeKind}.${getDirectionKey(finding)}`, {
    outcome: outcome.name,
    condition,
  });
}

/** Shows no more digits than the width of the interval supports. */
function createMeanFormat(measure: Parameter, evidence: GroupEvidence, formatter: Formatter) {
  const margin = (evidence.upperBound - evidence.lowerBound) / 2;
  if (measure.type === 'boolean') {
    return (share: number) => formatter.formatNumber(share * 100, 0);
  }
  if (measure.duration && measure.aggregation !== 'count') {
    const step = margin < SECONDS_PER_MINUTE ? 1 : SECONDS_PER_MINUTE;
    return (seconds: number) => formatter.formatQuantity(Math.round(seconds / step) * step, true);
  }
  const supportedDecimals = Math.max(0, -Math.floor(Math.log10(margin)));
  const decimals = Math.min(supportedDecimals, Math.max(2, measure.decimals));
  return (value: number) => formatter.formatNumber(value, decimals);
}

function describeEstimate(
  value: number,
  unit: string | null,
  { evidence }: Finding,
  formatValue: (value: number) => string,
): Pick<EvidenceText, 'estimate' | 'interval'> {
  const formatSigned = (number: number) => `${number > 0 ? '+' : ''}${formatValue(number)}`;
  return {
    estimate: { text: formatSigned(value), unit },
    interval: t('insights.interval', {
      lowerBound: formatSigned(evidence.lowerBound),
      upperBound: formatSigned(evidence.upperBound),
    }),
  };
}

/** A binary factor forms the groups and the outcome is measured; otherwise the roles are swapped. */
export function describeGroups(
  finding: Finding,
  evidence: GroupEvidence,
  outcome: Parameter,
  formatter: Formatter,
): EvidenceText & { measure: Parameter; withEvent: GroupText; withoutEvent: GroupText } {
  const { parameter, option, isBinary } = finding.factor;
  const { withEvent, withoutEvent } = evidence;
  const measure = isBinary ? outcome : parameter;
  const event = isBinary ? (option ?? parameter.name) : outcome.name;
  const laggedRelation = isBinary ? 'after' : 'before';
  const relation = finding.lagDays === 0 ? 'with' : laggedRelation;
  const isShare = measure.type === 'boolean';
  const unit = measure.type === 'number' ? formatter.formatAggregate(measure, 0).unit : null;
  const formatValue = createMeanFormat(measure, evidence, formatter);
  const formatMean = (mean: number) => ({
    text: isShare ? formatter.formatPercent(mean) : formatValue(mean),
    unit,
  });
  const withoutOptions = { dayCount: withoutEvent.values.length, parameter: parameter.name };
  return {
    measure,
    sentence: t(isShare ? 'insights.groups.share' : 'insights.groups.mean', {
      measure: measure.name,
      withMean: joinValue(formatMean(withEvent.mean)),
      withoutMean: joinValue(formatMean(withoutEvent.mean)),
      withDays: t(`insights.groups.withDays.${relation}`, {
        dayCount: withEvent.values.length,
        event,
      }),
      withoutDays:
        option === null || relation === 'before'
          ? t(`insights.groups.withoutDays.${relation}`, withoutOptions)
          : t(`insights.groups.otherOptionDays.${relation}`, withoutOptions),
    }),
    withEvent: {
      label: t(`insights.groups.withLabel.${relation}`, { event }),
      mean: formatMean(withEvent.mean),
    },
    withoutEvent: { label: t('insights.groups.withoutLabel'), mean: formatMean(withoutEvent.mean) },
    estimateName: t('insights.groups.difference'),
    ...describeEstimate(
      withEvent.mean - withoutEvent.mean,
      isShare ? t('insights.groups.percentagePoints') : unit,
      finding,
      formatValue,
    ),
  };
}

export function describeCorrelation(
  finding: Finding,
  evidence: CorrelationEvidence,
  outcome: Parameter,
  formatter: Formatter,
): EvidenceText {
  return {
    sentence: t(`insights.correlation.${getLagKey(finding)}`, {
      dayCount: evidence.outcomeValues.length,
      outcome: outcome.name,
      factor: finding.factor.parameter.name,
      tendency: t(`insights.correlation.tendencies.${getDirectionKey(finding)}`),
    }),
    estimateName: t('insights.correlation.name'),
    ...describeEstimate(evidence.correlation, null, finding, value =>
      formatter.formatNumber(value, 2),
    ),
  };
}
