import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/icons/Icon';
import { IconBadge } from '../../components/icons/IconBadge';
import { SPACE } from '../../theme';

const BENEFITS = [
  { key: 'parameters', icon: 'list' },
  { key: 'goals', icon: 'target' },
  { key: 'charts', icon: 'barChart' },
  { key: 'widgets', icon: 'widget' },
] as const;

export function BenefitList({ isUnlocked }: { isUnlocked?: boolean }) {
  const { t } = useTranslation();
  return (
    <View role="list" style={styles.list}>
      {BENEFITS.map(({ key, icon }) => (
        <View key={key} role="listitem" style={styles.row}>
          <IconBadge name={icon} />
          <View style={styles.text}>
            <AppText variant="bodyBold">{t(`pro.benefits.${key}.title`)}</AppText>
            <AppText variant="caption" tone="quiet">
              {t(`pro.benefits.${key}.message`)}
            </AppText>
          </View>
          {isUnlocked && <Icon name="check" tone="action" />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.md, paddingVertical: SPACE.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1 },
});
