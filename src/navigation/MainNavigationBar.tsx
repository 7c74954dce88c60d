import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Touchable } from '../components/controls/Touchable';
import { Icon } from '../components/icons/Icon';
import type { IconName } from '../components/icons/iconPaths';
import { useLayout } from '../context/layout';
import { createThemedStyles } from '../context/theme';
import type { TabRoutes } from '../screens/routes';
import { RADIUS, SPACE } from '../theme';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Dashboard: 'dashboard',
  Log: 'plusCircle',
  Calendar: 'calendar',
  Charts: 'lineChart',
  Settings: 'sliders',
};

/** Bottom tabs on a phone and a side rail on a wide window. */
export function MainNavigationBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isWide } = useLayout();
  const frameStyle = isWide
    ? [styles.rail, { paddingTop: insets.top, paddingLeft: insets.left }]
    : [styles.bar, { paddingBottom: insets.bottom }];
  return (
    <View role="navigation" aria-label={t('screens.Tabs')} style={frameStyle}>
      <View role="tablist" style={isWide ? styles.railList : styles.barList}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const isSelected = index === state.index;
          const tone = isSelected ? 'action' : 'quiet';
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={null}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={[
                styles.tab,
                isWide ? styles.railTab : styles.barTab,
                isWide && isSelected && styles.selectedRailTab,
              ]}
            >
              <Icon name={TAB_ICONS[name]} size={22} tone={tone} />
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
