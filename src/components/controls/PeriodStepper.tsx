import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme';
import type { CalendarPeriod } from '../../types';
import { IconButton } from './Button';

interface PeriodStepperProps {
  period: CalendarPeriod | 'range';
  hasNext: boolean;
  onStep(direction: -1 | 1): void;
}

export function PeriodStepper({ period, hasNext, onStep }: PeriodStepperProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevronLeft"
        label={t(`common.previous.${period}`)}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon="chevronRight"
        label={t(`common.next.${period}`)}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: SPACE.sm } });
