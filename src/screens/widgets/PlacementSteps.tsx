import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { useFormatter } from '../../context/formatter';
import { createThemedStyles } from '../../context/theme';
import type { WidgetHost } from '../../services/widgets';
import { RADIUS, SPACE } from '../../theme';

export function PlacementSteps({ platform }: Pick<WidgetHost, 'platform'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatter();
  return (
    <Section title={t('widgets.placement.title')}>
      <Card style={styles.card}>
        {t(`widgets.placement.${platform}`, { returnObjects: true }).map((step, index) => (
          <View key={step} style={styles.step}>
            <View style={styles.badge}>
              <AppText variant="captionBold" tone="action">
                {formatNumber(index + 1)}
              </AppText>
            </View>
            <AppText tone="normal" style={styles.text}>
              {step}
            </AppText>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles(palette => ({
  card: { gap: SPACE.md },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SPACE.xl,
    minHeight: SPACE.xl,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.actionWash,
  },
  text: { flex: 1 },
}));
