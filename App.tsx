import { useCallback } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { loadCatalog } from './src/actions/catalog';
import { StartupView } from './src/components/StartupView';
import { CatalogContext, SettingsContext } from './src/context/catalog';
import { FormatterProvider } from './src/context/formatter';
import { LayoutProvider } from './src/context/layout';
import { MotionProvider } from './src/context/motion';
import { ProGateProvider } from './src/context/proGate';
import { ServicesContext, StoreContext, useServices } from './src/context/services';
import { PaletteProvider } from './src/context/theme';
import { ToastProvider } from './src/context/toast';
import { useLiveQuery } from './src/context/useLiveQuery';
import { useStoreConnection } from './src/context/useStoreConnection';
import { getSettings } from './src/db/settings';
import { i18n } from './src/i18n';
import { AppShell } from './src/navigation/AppShell';
import type { Services } from './src/services';
import type { SqlExecutor } from './src/services/sql';

function CatalogGate() {
  const { clock } = useServices();
  const { data, hasFailed, retry } = useLiveQuery(
    useCallback(
      (db: SqlExecutor) => Promise.all([loadCatalog(db, clock), getSettings(db)]),
      [clock],
    ),
  );
  if (!data) {
    return <StartupView failure={hasFailed ? 'unknown' : null} onRetry={retry} />;
  }
  const [catalog, settings] = data;
  return (
    <CatalogContext value={catalog}>
      <SettingsContext value={settings}>
        <PaletteProvider preference={settings.theme}>
          <ToastProvider>
            <ProGateProvider>
              <AppShell />
            </ProGateProvider>
          </ToastProvider>
        </PaletteProvider>
      </SettingsContext>
    </CatalogContext>
  );
}

function StoreGate() {
  const connection = useStoreConnection(useServices());
  if (connection.status !== 'ready') {
    return (
      <StartupView
        failure={connection.status === 'failed' ? connection.failure : null}
        onRetry={connection.retry}
      />
    );
  }
  return (
    <StoreContext value={connection.store}>
      <CatalogGate />
    </StoreContext>
  );
}

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <I18nextProvider i18n={i18n}>
            <FormatterProvider>
              <MotionProvider>
                <LayoutProvider>
                  <PaletteProvider preference="system">
                    <StoreGate />
                  </PaletteProvider>
                </LayoutProvider>
              </MotionProvider>
            </FormatterProvider>
          </I18nextProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
