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
import { formatIsoDate } from '../../domain/time';
import { applyOpacity, MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../theme';
import { QuickValueButtons } from '../shared/QuickValueButtons';
import type { QuickLog } from '../shared/useQuickLog';
import { CardBody } from './CardBody';
import { getMinSpan } from './cardLayout';

/** Leaves room for three buttons in a row on a 360-point phone. */
const BUTTON_INSET = 6;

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
  const hasButtonsBeside = isWide && quickValues !== null && getMinSpan(card) === 1 && !card.chart;
  const marksLatestValue = latestEntry?.day === today && quickValues?.kind !== 'amounts';

  function openDetail(): void {
    // The latest entry may be older than the card's period, whose Detail would then be empty.
    const showsLatestEntry = card.kind === 'latest' || card.current === null;
    const scope =
      showsLatestEntry && latestEntry ? { date: formatIsoDate(latestEntry.day) } : { period };
    navigation.navigate('ParameterDetail', { parameterId, ...scope });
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
  buttons: { paddingHorizontal: BUTTON_INSET, paddingBottom: BUTTON_INSET },
  sideButtons: { justifyContent: 'flex-end', paddingTop: MIN_TOUCH_SIZE },
  quickButton: { paddingHorizontal: 2, borderRadius: RADIUS.card - BUTTON_INSET },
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
