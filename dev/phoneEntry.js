// Debug phone builds start here: the real adapters, with the dev server and a test store.
import { Alert, AppRegistry, Platform } from 'react-native';
import { App } from '../App';
import { name } from '../app.json';
import { createNativeAdapters } from '../src/native/createNativeAdapters';
import { FakeBilling } from './FakeBilling';

// The Android emulator reaches its host's loopback at this address.
const apiUrl = `http://${Platform.OS === 'android' ? '10.0.2.2' : '127.0.0.1'}:4000`;

function ask({ title, message, choices }) {
  return new Promise(resolve => {
    const buttons = choices.map(({ label, answer }) => ({
      text: label,
      onPress: () => resolve(answer),
    }));
    Alert.alert(title, message, buttons);
  });
}

const adapters = {
  ...createNativeAdapters(apiUrl),
  createBilling: backend => new FakeBilling(backend, { apiUrl, fetch, ask }),
};

AppRegistry.registerComponent(name, () => () => <App adapters={adapters} />);
