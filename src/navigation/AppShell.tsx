import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetHost } from '../components/sheets/SheetHost';
import { ToastHost } from '../components/ToastHost';
import { usePalette } from '../context/theme';
import { joinCaption } from '../i18n/valueFormat';
import { AppStack } from './AppStack';
import { BackgroundTasks } from './BackgroundTasks';
import { LINKING } from './linking';

export const AppShell = memo(function Shell() {
  const { t } = useTranslation();
  const palette = usePalette();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: palette.colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: palette.page, card: palette.card },
    }),
    [palette],
  );

  // Browsers keep titles in their history, so a title never contains a parameter's name.
  function formatDocumentTitle(options: { title?: string } | undefined): string {
    return joinCaption(options?.title, t('common.appName'));
  }

  return (
    <NavigationContainer
      linking={LINKING}
      theme={theme}
      documentTitle={{ formatter: formatDocumentTitle }}
    >
      <SheetHost overlay={<ToastHost />}>
        <AppStack />
      </SheetHost>
      <BackgroundTasks />
    </NavigationContainer>
  );
});
