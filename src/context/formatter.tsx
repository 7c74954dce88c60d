import { replaceEqualDeep } from '@tanstack/query-core';
import { createContext, type ReactNode, useCallback, useMemo, useState } from 'react';
import { createFormatter, type Formatter } from '../i18n/formatter';
import { useServices } from './services';
import { useOnForeground } from './useOnForeground';
import { useRequiredContext } from './useRequiredContext';

const FormatterContext = createContext<Formatter | null>(null);

export function FormatterProvider({ children }: { children: ReactNode }) {
  const { getLocale } = useServices();
  const [locale, setLocale] = useState(getLocale);
  useOnForeground(
    useCallback(() => setLocale(previous => replaceEqualDeep(previous, getLocale())), [getLocale]),
  );
  const formatter = useMemo(() => createFormatter(locale), [locale]);
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext);
}
