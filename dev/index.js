import '@/platform/polyfills';

import { AppRegistry, Platform } from 'react-native';

import { buildSettings } from '@/platform/buildSettings';
import { createDeviceServices } from '@/platform/deviceServices';

import { App } from '../App';
import { name as appName } from '../app.json';

import { closeStaleConnection } from './closeStaleConnection';
import { createFakeMarketplaceApi } from './fakes/fakeMarketplaceApi';

// The Android emulator reaches its host's loopback interface at 10.0.2.2.
const DEV_SERVER_URL = Platform.select({
  android: 'http://10.0.2.2:8000',
  ios: 'http://localhost:8000',
});

closeStaleConnection();

const deviceServices = createDeviceServices(
  buildSettings.apiUrl ?? DEV_SERVER_URL,
);
const services = {
  ...deviceServices,
  marketplaceApi: createFakeMarketplaceApi(deviceServices.networkMonitor),
};

const Root = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => Root);
