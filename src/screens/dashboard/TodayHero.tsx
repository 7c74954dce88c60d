import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DashboardContent } from '../../actions/dashboard';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/controls/Chip';
import { CornerGlow } from '../../components/CornerGlow';
import { Icon } from '../../components/icons/Icon';
import { createThemedStyles, usePalette } from '../../context/theme';
import { applyOpacity, MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../theme';

const MAX_NOTCH_COUNT = 14;
const MAX_CHIP_COUNT = 10;

function Notches({ filledCount, totalCount }: { filledCount: number; totalCount: number }) {
  const styles = useStyles();
  const length = Math.min(totalCount, MAX_NOTCH_COUNT);
  const filledNotchCount = Math.floor((filledCount * length) / totalCount);
  return (
    <View aria-hidden style={styles.notches}>
      {Array.from({ length }, (_, index) => (
        <View key={index} style={[styles.notch, index >= filledNotchCount && styles.emptyNotch]} />
      ))}
    </View>
  );
}

type TodayHeroProps = Pick<DashboardContent, 'unloggedParameters' | 'parameterCount'>;

/** What is still to log today. Its height is constant, so logging never moves the cards below. */
export const TodayHero = memo(function TodayProgress({
  unloggedParameters,
  parameterCount,
}: TodayHeroProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const palette = usePalette();
  const loggedCount = parameterCount - unloggedParameters.length;
  const hiddenCount = unloggedParameters.length - MAX_CHIP_COUNT;
  const isComplete = unloggedParameters.length === 0;
  return (
    <Card style={styles.card}>
      <CornerGlow color={palette.action} corner="topLeft" opacity={0.2} />
      <View style={styles.header}>
        <AppText variant="overline" tone="normal" style={styles.label}>
          {t(isComplete ? 'dashboard.hero.complete' : 'dashboard.hero.pending')}
        </AppText>
        <Notches filledCount={loggedCount} totalCount={parameterCount} />
      </View>
      <AppText variant="heading">
        {t('dashboard.hero.progress', { loggedCount, count: parameterCount })}
      </AppText>
      {isComplete ? (
        <View style={styles.completion}>
          <Icon name="check" size={18} tone="action" />
          <AppText tone="normal" style={styles.label}>
            {t('dashboard.hero.completeMessage')}
          </AppText>
        </View>
      ) : (
        <ChipGroup isScrollable label={t('dashboard.hero.pending')}>
          {unloggedParameters.slice(0, MAX_CHIP_COUNT).map(({ id, name }) => (
            <Chip
              key={id}
              icon="plus"
              label={name}
              accessibilityLabel={t('dashboard.hero.chipLabel', { name })}
              onPress={() => navigation.navigate('Entry', { parameterId: id })}
            />
          ))}
          {hiddenCount > 0 && (
            <Chip
              trailingIcon="chevronRight"
              label={t('dashboard.hero.more', { count: hiddenCount })}
              onPress={() => navigation.navigate('Tabs', { screen: 'Log' })}
            />
          )}
        </ChipGroup>
      )}
    </Card>
  );
});

const useStyles = createThemedStyles(palette => ({
  card: {
    gap: 6,
    paddingBottom: SPACE.md,
    borderColor: applyOpacity(palette.action, 0.35),
    backgroundColor: palette.actionWash,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  label: { flex: 1 },
  notches: { flexDirection: 'row', gap: 3 },
  notch: { width: 5, height: 16, borderRadius: RADIUS.pill, backgroundColor: palette.action },
  emptyNotch: { opacity: 0.25 },
  completion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
}));
