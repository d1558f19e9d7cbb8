import { NativeModules } from 'react-native';

// What the libraries' Java and Objective-C would do, as far as Topoff depends on it.

const freshDevice = () => ({
  timeZone: 'America/New_York',
  /** As notifee numbers it: -1 not asked, 0 denied, 1 granted. */
  authorizationStatus: 1,
  pending: new Map(),
  shown: new Map(),
  launchedBy: null,
  keychain: new Map(),
});

export const device = freshDevice();
beforeEach(() => {
  Object.assign(device, freshDevice());
  jest.clearAllMocks();
});

const emitter = { addListener() {}, removeListeners() {} };
const dialog = () => ({ open: jest.fn(), dismiss: jest.fn(async () => true) });
const settings = async () => ({ authorizationStatus: device.authorizationStatus });

export const native = {
  NotifeeApiModule: {
    ...emitter,
    ANDROID_API_LEVEL: 36,
    createChannels: jest.fn(async () => {}),
    getNotificationSettings: settings,
    requestPermission: jest.fn(settings),
    getInitialNotification: async () => device.launchedBy,
    getTriggerNotificationIds: async () => [...device.pending.keys()],
    displayNotification: async notification => device.shown.set(notification.id, notification),
    createTriggerNotification: jest.fn(async (notification, trigger) =>
      device.pending.set(notification.id, { notification, trigger }),
    ),
    cancelTriggerNotification: async id => device.pending.delete(id),
    cancelAllNotificationsWithIds: async ids => ids.forEach(id => device.pending.delete(id)),
    cancelAllNotifications: async () => [device.pending, device.shown].forEach(all => all.clear()),
  },
  RNKeychainManager: {
    getConstants: () => ({}),
    setGenericPasswordForOptions: async (options, username, password) =>
      device.keychain.set(options.service, { ...options, username, password }),
    getGenericPasswordForOptions: async ({ service }) => device.keychain.get(service) ?? false,
    resetGenericPasswordForOptions: async ({ service }) => device.keychain.delete(service),
  },
  RNCNetInfo: {
    ...emitter,
    configure() {},
    getCurrentState: async () => ({ type: 'wifi', isConnected: true, isInternetReachable: true }),
  },
  RNLocalize: { getTimeZone: () => device.timeZone, uses24HourClock: () => true },
  PermissionsAndroid: { checkPermission: async () => true },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => true,
    open: jest.fn(async () => ({ success: true })),
  },
  RNHapticFeedback: { trigger: jest.fn() },
  RNCDatePicker: dialog(),
  RNCTimePicker: dialog(),
  RNCMaterialDatePicker: dialog(),
  RNCMaterialTimePicker: dialog(),
};

Object.assign(NativeModules, native);
