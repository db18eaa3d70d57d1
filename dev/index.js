import '@/platform/polyfills';

import { AppRegistry } from 'react-native';

import { createDeviceServices } from '@/platform/deviceServices';

import { App } from '../App';
import { name as appName } from '../app.json';

import { createFakeMarketplaceApi } from './fakes/fakeMarketplaceApi';

const deviceServices = createDeviceServices();
const services = {
  ...deviceServices,
  marketplaceApi: createFakeMarketplaceApi(deviceServices.networkMonitor),
};

const Root = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => Root);
