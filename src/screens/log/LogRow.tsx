import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ParameterDayLog } from '../../actions/dayLog';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/controls/Button';
import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/icons/Icon';
import { useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { useReadableColor } from '../../context/theme';
import { getQuickValues } from '../../domain/quickValues';
import { formatIsoDate } from '../../domain/time';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../theme';
import type { DayNumber, Parameter } from '../../types';
import type { QuickLog } from '../shared/useQuickLog';
import { RowControl } from './RowControl';
import { useRowCaption } from './useRowCaption';

const MAX_INLINE_NAME_LENGTH = 24;

interface LogRowProps {
  parameter: Parameter;
  log: ParameterDayLog;
  day: DayNumber;
  /** There is no room for a control beside the name. */
  isNarrow: boolean;
  onLog: QuickLog;
  onShowEntries(parameterId: string): void;
}

export const LogRow = memo(function ParameterRow({
  parameter,
  log,
  day,
  isNarrow,
  onLog,
  onShowEntries,
}: LogRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useCatalog();
  const { formatEntryCount } = useFormatter();
  const color = useReadableColor(parameter.color);
  const caption = useRowCaption(parameter, log);
  const { id: parameterId, name } = parameter;
  const isToday = day === today;
  const params = isToday ? { parameterId } : { parameterId, date: formatIsoDate(day) };
  const quickValues = getQuickValues(parameter, log.usualAmounts);
  const isControlSmall = quickValues === null || quickValues.kind === 'yesNo';
  const isControlInline = isControlSmall && !isNarrow && name.length <= MAX_INLINE_NAME_LENGTH;
  const openEntry = () => navigation.navigate('Entry', params);
  const control = (
    <RowControl
      parameter={parameter}
      log={log}
      quickValues={quickValues}
      isInline={isControlInline}
      onLog={value => onLog(parameter, value, isToday ? undefined : day)}
      onOpenEntry={openEntry}
    />
  );

  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <View style={styles.header}>
        {log.summary ? (
          <Touchable
            label={t('log.row.logged', { name, entryCount: formatEntryCount(log.summary.count) })}
            onPress={() => onShowEntries(parameterId)}
            style={styles.checkArea}
          >
            <View style={[styles.check, { borderColor: color, backgroundColor: color }]}>
              <Icon name="check" size={16} tone="onAction" />
            </View>
          </Touchable>
        ) : (
          <View style={styles.checkArea}>
            <View style={[styles.check, { borderColor: color }]} />
          </View>
        )}
        <Touchable
          label={null}
          onPress={() => navigation.navigate('ParameterDetail', params)}
          style={styles.titles}
        >
          <AppText variant="subheading">{name}</AppText>
          <AppText
            variant="caption"
            tone={log.summary ? 'normal' : 'quiet'}
            numberOfLines={parameter.type === 'text' ? 2 : undefined}
          >
            {caption}
          </AppText>
        </Touchable>
        <View style={styles.actions}>
          {isControlInline && control}
          <IconButton icon="plus" label={t('log.row.add', { name })} onPress={openEntry} />
        </View>
      </View>
      {!isControlInline && quickValues && control}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingVertical: 10 },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  checkArea: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginLeft: -6,
    borderRadius: RADIUS.pill,
  },
  check: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 26,
    height: 26,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
  },
  titles: { flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingRight: SPACE.xs },
  actions: { flexDirection: 'row', gap: SPACE.sm },
});
