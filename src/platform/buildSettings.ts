import { API_URL, MARKETPLACE_URL } from '@env';

/** A setting is null when it is unset or empty. babel.config.js validates the values. */
export const buildSettings = {
  apiUrl: API_URL || null,
  marketplaceUrl: MARKETPLACE_URL || null,
};
