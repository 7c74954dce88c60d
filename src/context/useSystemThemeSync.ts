import { useEffect } from 'react';
import { useCatalog } from './catalog';
import { useServices } from './services';

export function useSystemThemeSync(): void {
  const services = useServices();
  const { theme } = useCatalog().settings;
  useEffect(() => {
    services.applySystemTheme?.(theme);
  }, [services, theme]);
}
