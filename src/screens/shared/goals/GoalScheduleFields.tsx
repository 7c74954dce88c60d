import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/controls/Button';
import { Chip } from '../../../components/controls/Chip';
import { DateChip } from '../../../components/controls/DateTimeChips';
import { Toggle } from '../../../components/controls/Toggle';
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
  const startControl = (
    <DateChip
      label={t('goals.editor.start')}
      day={form.startDay}
      onChange={startDay => onChange({ startDay })}
    />
  );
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
  const pauseControl = (
    <Toggle
      label={t('goals.editor.paused')}
      isOn={!form.active}
      onChange={isPaused => onChange({ active: !isPaused })}
    />
  );
  return (
    <RowCard>
      <ListRow title={t('goals.editor.start')} trailing={startControl} />
      <ListRow title={t('goals.editor.end')} trailing={endControl} />
      {canPause && <ListRow title={t('goals.editor.paused')} trailing={pauseControl} />}
    </RowCard>
  );
}

const styles = StyleSheet.create({ endDate: { flexDirection: 'row', alignItems: 'center' } });
