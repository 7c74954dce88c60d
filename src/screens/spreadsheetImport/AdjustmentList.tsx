import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../components/icons/IconBadge';
import { ListRow, RowCard } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useFormatter } from '../../context/formatter';
import { MAX_DECIMALS } from '../../domain/decimal';
import type { Adjustment } from '../../domain/spreadsheet/types';
import { TEXT_LIMITS } from '../../domain/text';

const LIMITS = {
  maxDecimals: MAX_DECIMALS,
  maxTextLength: TEXT_LIMITS.entryText,
  maxNameLength: TEXT_LIMITS.parameterName,
};

export function AdjustmentList({ adjustments }: { adjustments: readonly Adjustment[] }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  if (adjustments.length === 0) {
    return null;
  }
  return (
    <Section title={t('spreadsheet.adjustmentsTitle')}>
      <RowCard>
        {adjustments.map(({ type, columnTitle, count }, index) => (
          <ListRow
            key={index}
            leading={<IconBadge name="info" tone="quiet" />}
            title={columnTitle}
            subtitle={t(`spreadsheet.adjustments.${type}`, {
              ...LIMITS,
              count,
              total: formatNumber(count),
            })}
          />
        ))}
      </RowCard>
    </Section>
  );
}
