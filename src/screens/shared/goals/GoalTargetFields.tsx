import { useTranslation } from 'react-i18next';
import { NumberField } from '../../../components/controls/NumberField';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { useFormatter } from '../../../context/formatter';
import { getTargetKind } from '../../../domain/goalTarget';
import { GOAL_COMPARISONS, PERIODS } from '../../../types';
import type { GoalForm } from './useGoalForm';

const PLURAL_AMOUNT = 2;

interface GoalTargetFieldsProps {
  form: GoalForm;
  error: string | null;
  onChange(changes: Partial<GoalForm>): void;
}

export function GoalTargetFields({ form, error, onChange }: GoalTargetFieldsProps) {
  const { t } = useTranslation();
  const { formatAggregate, formatAggregationName } = useFormatter();
  const kind = getTargetKind(form.parameter);

  function getUnit(): string | null {
    if (kind === 'duration') {
      return t('goals.editor.durationUnit');
    }
    return kind === 'share' ? '%' : formatAggregate(form.parameter, PLURAL_AMOUNT).unit;
  }

  const unit = getUnit();
  return (
    <>
      <SegmentedControl
        label={t('goals.editor.comparison')}
        options={GOAL_COMPARISONS.map(value => ({
          value,
          label:
            kind === 'yesOrNo'
              ? t(value === 'atLeast' ? 'format.yes' : 'format.no')
              : t(`goals.editor.comparisons.${value}`),
        }))}
        value={form.comparison}
        onChange={comparison => onChange({ comparison })}
      />
      {kind !== 'yesOrNo' && (
        <NumberField
          label={unit ? t('goals.editor.targetWithUnit', { unit }) : t('goals.editor.target')}
          hint={t('goals.editor.targetHint', {
            period: t(`goals.periodNouns.${form.period}`),
            method: formatAggregationName(form.parameter).toLowerCase(),
          })}
          error={error}
          isDuration={kind === 'duration'}
          enterKeyHint="done"
          value={form.targetText}
          onChangeText={targetText => onChange({ targetText })}
        />
      )}
      <SegmentedControl
        label={t('goals.editor.period')}
        options={PERIODS.map(value => ({ value, label: t(`goals.editor.periods.${value}`) }))}
        value={form.period}
        onChange={period => onChange({ period })}
      />
    </>
  );
}
