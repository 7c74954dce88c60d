import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/controls/Button';
import { Chip } from '../../../components/controls/Chip';
import { DateChip, DateRow } from '../../../components/controls/DateTimeChips';
import { ToggleRow } from '../../../components/controls/Toggle';
import { ListRow, RowCard } from '../../../components/ListRow';
import { useCatalog } from '../../../context/catalog';
import { addPeriods } from '../../../domain/periods';
import type { GoalForm } from './useGoalForm';

interface GoalScheduleFieldsProps {
  form: GoalForm;
  canPause: boolean;
  onChange(changes: Partial<GoalForm>): void;
}

export function GoalScheduleFields({ form, canPause, onChange }: GoalScheduleFieldsProps) {
  const { t } = useTranslation();
  const { today } = useCatalog();
  const endControl =
    form.endDay === null ? (
      <Chip
        icon="plus"
        label={t('goals.editor.addEnd')}
        onPress={() => onChange({ endDay: addPeriods(Math.max(form.startDay, today), 'month', 1) })}
      />
    ) : (
      <View style={styles.endDate}>
        <IconButton
          icon="close"
          label={t('goals.editor.removeEnd')}
          tone="quiet"
          isPlain
          onPress={() => onChange({ endDay: null })}
        />
        <DateChip
          label={t('goals.editor.end')}
          day={form.endDay}
          minDay={form.startDay}
          onChange={endDay => onChange({ endDay })}
        />
      </View>
    );

  return (
    <RowCard>
      <DateRow
        label={t('goals.editor.start')}
        day={form.startDay}
        onChange={startDay => onChange({ startDay })}
      />
      <ListRow title={t('goals.editor.end')} trailing={endControl} />
      {canPause && (
        <ToggleRow
          label={t('goals.editor.paused')}
          isOn={!form.active}
          onChange={isPaused => onChange({ active: !isPaused })}
        />
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({ endDate: { flexDirection: 'row', alignItems: 'center' } });
