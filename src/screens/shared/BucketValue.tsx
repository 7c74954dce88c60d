import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { MAGNITUDES } from '../../components/charts/builders/valueScale';
import { Icon } from '../../components/icons/Icon';
import type { IconName } from '../../components/icons/iconPaths';
import { useFormatter } from '../../context/formatter';
import { getAggregate, isCountAggregation } from '../../domain/aggregation';
import { SECONDS_PER_MINUTE } from '../../domain/duration';
import { getShadeAggregation, type ShadedBucket } from '../../domain/shading';
import type { Formatter } from '../../i18n/formatter';
import { joinValue } from '../../i18n/valueFormat';
import type { Aggregation, Parameter, ParameterType } from '../../types';

/** Seven columns leave no room for larger text; each cell's label has the full value. */
export const MAX_CELL_FONT_SCALE = 1.2;

const MAX_TEXT_LENGTH = 6;
const SINGLE_ENTRY_ICONS: Partial<Record<ParameterType, IconName>> = {
  boolean: 'check',
  text: 'document',
};

function isSingleEntryDay({ summary, startDay, endDay }: ShadedBucket): boolean {
  return summary?.count === 1 && startDay === endDay;
}

/** A choice or a yes/no is shown as its own word where one entry represents the bucket. */
function getCellAggregation(parameter: Parameter, bucket: ShadedBucket): Aggregation {
  const isCategorical = parameter.type === 'choice' || parameter.type === 'boolean';
  return isCategorical && (isSingleEntryDay(bucket) || parameter.aggregation === 'last')
    ? 'last'
    : getShadeAggregation(parameter);
}

/** The full value of `bucket` with its unit, or `null` when it has no entries. */
export function describeBucket(
  parameter: Parameter,
  bucket: ShadedBucket,
  { formatSummary }: Formatter,
): string | null {
  const { summary } = bucket;
  return (
    summary && joinValue(formatSummary(parameter, summary, getCellAggregation(parameter, bucket)))
  );
}

interface BucketValueProps {
  parameter: Parameter;
  bucket: ShadedBucket;
  color: string;
}

/** The value of `bucket`, shortened to fit a calendar or table cell. */
export function BucketValue({ parameter, bucket, color }: BucketValueProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const icon =
    bucket.shade === 'no'
      ? 'close'
      : isSingleEntryDay(bucket) && SINGLE_ENTRY_ICONS[parameter.type];
  if (icon) {
    return <Icon name={icon} size={15} color={color} />;
  }

  /** "7:22" for 7:22:02, "247k" for 247,310 and "1,235" for 1,234.56. */
  function formatShortened(value: number, isDuration: boolean): string {
    if (isDuration) {
      return formatter.formatQuantity(
        Math.round(value / SECONDS_PER_MINUTE) * SECONDS_PER_MINUTE,
        true,
      );
    }
    const magnitude = MAGNITUDES.find(({ minValue }) => Math.abs(value) >= minValue);
    const scaledValue = value / (magnitude?.divisor ?? 1);
    const text = formatter.formatNumber(Number(scaledValue.toPrecision(magnitude ? 3 : 4)));
    return magnitude ? t(`chart.compact.${magnitude.name}`, { value: text }) : text;
  }

  function formatCellText(): string {
    const aggregation = getCellAggregation(parameter, bucket);
    const value = getAggregate(bucket.summary, aggregation);
    const fullText = formatter.formatSummary(parameter, bucket.summary, aggregation).text;
    const text =
      value && fullText.length > MAX_TEXT_LENGTH
        ? formatShortened(value.valueOf(), parameter.duration && aggregation !== 'count')
        : fullText;
    return bucket.summary && isCountAggregation(parameter, aggregation)
      ? t('calendar.times', { countText: text })
      : text;
  }

  return (
    <AppText
      variant="micro"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      style={{ color }}
    >
      {formatCellText()}
    </AppText>
  );
}
