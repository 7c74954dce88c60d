import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { Touchable } from '../components/controls/Touchable';
import { Icon } from '../components/icons/Icon';
import type { IconName } from '../components/icons/iconPaths';
import { useLayout } from '../context/layout';
import { createThemedStyles } from '../context/theme';
import type { TabRoutes } from '../screens/routes';
import { RADIUS, SPACE } from '../theme';

const TABS: { name: keyof TabRoutes; icon: IconName }[] = [
  { name: 'Dashboard', icon: 'dashboard' },
  { name: 'Log', icon: 'plusCircle' },
  { name: 'Calendar', icon: 'calendar' },
  { name: 'Charts', icon: 'lineChart' },
  { name: 'Settings', icon: 'sliders' },
];

interface MainNavigationBarProps {
  selectedTab: string | undefined;
  onSelect(name: keyof TabRoutes): void;
}

/** Bottom tabs on a phone and a side rail on a wide window. */
export function MainNavigationBar({ selectedTab, onSelect }: MainNavigationBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isWide } = useLayout();
  const insets = useSafeAreaInsets();
  const frameStyle = isWide
    ? [styles.rail, { paddingTop: insets.top, paddingLeft: insets.left }]
    : [styles.bar, { paddingBottom: insets.bottom }];
  return (
    <View role="navigation" aria-label={t('screens.Tabs')} style={frameStyle}>
      <View role="tablist" style={isWide ? styles.railList : styles.barList}>
        {TABS.map(({ name, icon }) => {
          const isSelected = name === selectedTab;
          const tone = isSelected ? 'action' : 'quiet';
          return (
            <Touchable
              key={name}
              role="tab"
              label={null}
              aria-selected={isSelected}
              onPress={() => onSelect(name)}
              style={[
                styles.tab,
                isWide ? styles.railTab : styles.barTab,
                isWide && isSelected && styles.selectedRailTab,
              ]}
            >
              <Icon name={icon} size={22} tone={tone} />
              <AppText
                variant="micro"
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
                style={isSelected && styles.selectedLabel}
              >
                {t(`screens.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  bar: { borderTopWidth: 1, borderColor: palette.hairline, backgroundColor: palette.page },
  rail: { borderRightWidth: 1, borderColor: palette.hairline, backgroundColor: palette.page },
  barList: { flexDirection: 'row' },
  railList: { gap: SPACE.xs, paddingHorizontal: SPACE.sm, paddingVertical: SPACE.lg },
  tab: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    minHeight: 60,
    borderRadius: RADIUS.control,
  },
  barTab: { flex: 1 },
  railTab: { width: 76 },
  selectedRailTab: { backgroundColor: palette.actionWash },
  selectedLabel: { fontWeight: '700' },
}));
