import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/icons/IconBadge';
import { StackScreen } from '../../components/Screen';
import { SPACE } from '../../theme';

const STATEMENTS = [
  { topic: 'ads', icon: 'prohibited' },
  { topic: 'account', icon: 'user' },
  { topic: 'tracking', icon: 'shield' },
  { topic: 'device', icon: 'phone' },
  { topic: 'deletion', icon: 'trash' },
] as const;

export function PrivacyPage() {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('screens.Privacy')}>
      <AppText role="heading" aria-level={2} variant="value" style={styles.headline}>
        {t('settings.privacy.headline')}
      </AppText>
      {STATEMENTS.map(({ topic, icon }) => (
        <Card key={topic} style={styles.card}>
          <IconBadge name={icon} size={40} />
          <View style={styles.text}>
            <AppText variant="subheading">{t(`settings.privacy.${topic}.title`)}</AppText>
            <AppText tone="normal">{t(`settings.privacy.${topic}.message`)}</AppText>
          </View>
        </Card>
      ))}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  headline: { marginVertical: SPACE.sm },
  card: { flexDirection: 'row', gap: SPACE.md },
  text: { flex: 1, gap: 2 },
});
