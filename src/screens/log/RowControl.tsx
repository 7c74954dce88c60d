import { useTranslation } from 'react-i18next';
import type { ParameterDayLog } from '../../actions/dayLog';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/controls/Touchable';
import { useFormatter } from '../../context/formatter';
import { createThemedStyles } from '../../context/theme';
import type { QuickValue, QuickValues } from '../../domain/quickValues';
import { joinValue } from '../../i18n/valueFormat';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../theme';
import type { Parameter } from '../../types';
import { QuickValueButtons, ValueButton } from '../shared/QuickValueButtons';

const MAX_VISIBLE_OPTION_COUNT = 12;

interface RowControlProps {
  parameter: Parameter;
  log: ParameterDayLog;
  quickValues: QuickValues | null;
  /** Beside the name instead of below it. */
  isInline: boolean;
  onLog(value: QuickValue): void;
  onOpenEntry(): void;
}

/** One-tap buttons, or for a typed value a field that opens the Entry sheet. */
export function RowControl({
  parameter,
  log,
  quickValues,
  isInline,
  onLog,
  onOpenEntry,
}: RowControlProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatEntryValue } = useFormatter();
  const { name } = parameter;

  if (!quickValues) {
    const lastValue = log.latestEntry && joinValue(formatEntryValue(parameter, log.latestEntry));
    return (
      <Touchable label={t('log.row.enter', { name })} onPress={onOpenEntry} style={styles.field}>
        <AppText tone="quiet" numberOfLines={1} isCentered>
          {parameter.type === 'text'
            ? t('log.row.enterText')
            : (lastValue ?? t('log.row.enterNumber'))}
        </AppText>
      </Touchable>
    );
  }

  const { kind } = quickValues;
  const values = quickValues.values.slice(0, MAX_VISIBLE_OPTION_COUNT);
  const latestValue = kind === 'amounts' ? null : log.summary?.latest;
  return (
    <QuickValueButtons
      parameter={parameter}
      quickValues={{ kind, values }}
      selectedValue={latestValue?.numValue ?? latestValue?.textValue}
      buttonStyle={isInline && styles.inlineButton}
      onSelect={onLog}
    >
      {(kind === 'amounts' || values.length < quickValues.values.length) && (
        <ValueButton
          text={t('log.row.otherValue')}
          label={t('log.row.otherValueLabel', { name })}
          onPress={onOpenEntry}
        />
      )}
    </QuickValueButtons>
  );
}

const useStyles = createThemedStyles(palette => ({
  // In Yoga, a child that grows expands a parent of automatic width over the whole row.
  inlineButton: { flexGrow: 0 },
  // As wide as the Yes and No buttons of neighbouring rows.
  field: {
    justifyContent: 'center',
    width: 94,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.control,
    backgroundColor: palette.page,
  },
}));
