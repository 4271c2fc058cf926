import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { createNativeServices } from '@platform/native';
import { App } from '@ui/app/App';

import { name as appName } from './app.json';

const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
