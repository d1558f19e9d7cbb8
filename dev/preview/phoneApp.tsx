import { enableScreens } from 'react-native-screens';
import { App } from '../../App';
import { createBrowserAdapters } from '../standIns/createBrowserAdapters';

// As on a phone, where this is the default: a hidden tab is taken off the screen.
enableScreens();

export const phoneApp = (phone: string) => <App adapters={createBrowserAdapters(phone)} />;
