import { eraseDeviceData } from '@/services/eraseDeviceData';
import { DEFAULT_PREFERENCES } from '@/services/preferences';
import { usePreferences } from '@/store/PreferencesContext';
import { useServices } from '@/store/ServicesContext';

/** Returns a function that erases this device's data and resets the preferences. */
export const useEraseDevice = (): (() => Promise<void>) => {
  const services = useServices();
  const { updatePreferences } = usePreferences();

  return async () => {
    await eraseDeviceData(services);
    updatePreferences(DEFAULT_PREFERENCES);
  };
};
