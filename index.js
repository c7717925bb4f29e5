// First, because uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { API_BASE_URL } from '@env';
import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from 'src/App';
import { createIosServices } from 'src/services/ios/createIosServices';
import { name as appName } from './app.json';

// babel.config.js refuses a release build without API_BASE_URL, so only a debug build defaults.
const services = createIosServices(API_BASE_URL ?? 'http://localhost:8000');

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
