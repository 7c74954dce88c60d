import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CardContent } from '../../actions/dashboard';
import { Card } from '../../components/Card';
import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/icons/Icon';
import { useCatalog } from '../../context/catalog';
import { useReadableColor } from '../../context/theme';
import { applyOpacity, MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../theme';
import { QuickValueButtons } from '../shared/QuickValueButtons';
import type { QuickLog } from '../shared/useQuickLog';
import { CardBody } from './CardBody';

interface ParameterCardProps {
  card: CardContent;
  /** The card covers more than one column. */
  isWide: boolean;
  onQuickLog: QuickLog;
}

export const ParameterCard = memo(function InteractiveCard({
  card,
  isWide,
  onQuickLog,
}: ParameterCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useCatalog();
  const { parameter, period, quickValues, latestEntry } = card;
  const parameterId = parameter.id;
  const color = useReadableColor(parameter.color);
  const hasButtonsBeside =
    isWide && quickValues !== null && quickValues.kind !== 'scale' && !card.chart;
  const marksLatestValue = latestEntry?.day === today && quickValues?.kind !== 'amounts';

  function openDetail(): void {
    // The latest value may be older than the card's period, so Detail then chooses its own.
    navigation.navigate(
      'ParameterDetail',
      card.kind === 'latest' ? { parameterId } : { parameterId, period },
    );
  }

  return (
    <Card glowColor={parameter.color} style={[styles.card, hasButtonsBeside && styles.row]}>
      <Touchable
        label={null}
        onPress={openDetail}
        style={[styles.body, hasButtonsBeside && styles.half]}
      >
        <CardBody card={card} isWide={isWide && !hasButtonsBeside} />
      </Touchable>
      {quickValues && (
        <View style={[styles.buttons, hasButtonsBeside && [styles.half, styles.sideButtons]]}>
          <QuickValueButtons
            parameter={parameter}
            quickValues={quickValues}
            selectedValue={marksLatestValue ? latestEntry.numValue : null}
            buttonStyle={styles.quickButton}
            onSelect={value => onQuickLog(parameter, value)}
          />
        </View>
      )}
      <Touchable
        label={t('dashboard.card.log', { name: parameter.name })}
        onPress={() => navigation.navigate('Entry', { parameterId })}
        style={styles.logButton}
      >
        <View style={[styles.logCircle, { backgroundColor: applyOpacity(color, 0.16) }]}>
          <Icon name="plus" size={16} color={color} />
        </View>
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0 },
  row: { flexDirection: 'row' },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  body: { flexGrow: 1, padding: SPACE.md, borderRadius: RADIUS.card },
  buttons: { paddingHorizontal: SPACE.sm, paddingBottom: SPACE.sm },
  sideButtons: { justifyContent: 'flex-end', paddingTop: MIN_TOUCH_SIZE },
  quickButton: { paddingHorizontal: 2, borderRadius: RADIUS.card - 6 },
  logButton: {
    position: 'absolute',
    top: 1,
    right: 1,
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
  },
  logCircle: { padding: 6, borderRadius: RADIUS.pill },
});
