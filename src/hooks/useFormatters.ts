import { useContext } from 'react';

import { FormattersContext } from '@/store/FormattersContext';
import type { Formatters } from '@/utils/formatters';

/** Formats for the device's locale and the user's currency. */
export const useFormatters = (): Formatters => {
  const formatters = useContext(FormattersContext);
  if (formatters === null) {
    throw new Error('useFormatters requires a ServicesProvider ancestor');
  }
  return formatters;
};
