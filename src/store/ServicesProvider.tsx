import { useEffect, useMemo, type ReactNode } from 'react';

import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { AppServices } from '@/services/appServices';
import { startBackgroundTasks } from '@/services/backgroundTasks';
import { getCurrencyCode } from '@/services/repositories/currency';
import { createFormatters } from '@/utils/formatters';

import { FormattersContext } from './FormattersContext';
import { usePreferences } from './PreferencesContext';
import { startQueryRefresh } from './queryRefresh';
import { ServicesContext } from './ServicesContext';

/** The currency record governs. Its copy in the preferences serves until the record is read. */
const useCurrencyCode = ({ recordStore, locale }: AppServices): string => {
  const { preferences, updatePreferences } = usePreferences();
  const { data: currencyCode = preferences.currencyCode } = useQuery({
    queryKey: ['currencyCode'],
    queryFn: () => getCurrencyCode(recordStore),
    meta: { tables: ['currency'] },
  });

  useEffect(() => {
    if (currencyCode !== preferences.currencyCode) {
      updatePreferences({ currencyCode });
    }
  }, [currencyCode, preferences.currencyCode, updatePreferences]);

  return currencyCode ?? locale.currencyCode;
};

type ServicesProviderProps = { services: AppServices; children: ReactNode };

export const ServicesProvider = ({
  services,
  children,
}: ServicesProviderProps): ReactNode => {
  const { recordStore, locale, systemAppearance } = services;
  const { theme } = usePreferences().preferences;
  const queryClient = useQueryClient();
  const currencyCode = useCurrencyCode(services);
  const formatters = useMemo(
    () => createFormatters(locale, currencyCode),
    [locale, currencyCode],
  );

  useEffect(
    () => startQueryRefresh(queryClient, recordStore),
    [recordStore, queryClient],
  );
  useEffect(() => systemAppearance.setTheme(theme), [systemAppearance, theme]);
  useEffect(() => startBackgroundTasks(services), [services]);

  return (
    <ServicesContext value={services}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </ServicesContext>
  );
};
