import { AppRegistry } from 'react-native';
import { App } from './App';
import { apiUrl, name } from './app.json';
import { guardAutomaticCrashReports } from './src/native/crashReporter';
import { createNativeAdapters } from './src/native/createNativeAdapters';

guardAutomaticCrashReports();
const adapters = createNativeAdapters(apiUrl);

AppRegistry.registerComponent(name, () => () => <App adapters={adapters} />);
