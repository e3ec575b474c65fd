import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import { registerBackgroundWork } from '../../src/registerBackgroundWork';
import { createNativeServices } from '../../src/services/native';
import { fakeBilling } from '../fakes/billing';

const services = {
  ...createNativeServices(Config.API_URL || 'http://localhost:8080'),
  billing: fakeBilling,
};

registerBackgroundWork(services);
AppRegistry.registerComponent(appName, () => () => <App services={services} />);
