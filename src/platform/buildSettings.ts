import { API_URL, MARKETPLACE_URL } from '@env';

import { parseUrlSetting } from './urlSetting';

const options = { requireHttps: !__DEV__ };

/** A setting is null when the build does not define it. */
export const buildSettings = {
  apiUrl: parseUrlSetting('API_URL', API_URL, options),
  marketplaceUrl: parseUrlSetting('MARKETPLACE_URL', MARKETPLACE_URL, options),
};
