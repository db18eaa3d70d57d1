import '@/platform/polyfills';

import { AppRegistry } from 'react-native';

import { createDeviceServices } from '@/platform/deviceServices';

import { App } from './App';
import { name as appName } from './app.json';

const services = createDeviceServices();

const Root = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => Root);
