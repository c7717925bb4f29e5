// First, because uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { API_BASE_URL } from '@env';
import { AppRegistry } from 'react-native';
import { App } from 'src/App';
import { createIosServices } from 'src/services/ios/createIosServices';
import { name as appName } from './app.json';

const services = createIosServices(API_BASE_URL);

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
