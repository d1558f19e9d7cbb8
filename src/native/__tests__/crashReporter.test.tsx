import { NativeModules } from 'react-native';
import { crashReporter, guardAutomaticCrashReports } from '../crashReporter';

const mockInstance = { isCrashlyticsCollectionEnabled: false };
const mockCrashlytics = {
  getCrashlytics: jest.fn(() => mockInstance),
  setCrashlyticsCollectionEnabled: (instance, on) => (instance.isCrashlyticsCollectionEnabled = on),
  recordError: jest.fn(),
  deleteUnsentReports: jest.fn(),
};
const mockLoad = jest.fn(() => mockCrashlytics);
jest.mock('@react-native-firebase/crashlytics', () => mockLoad());

const telling = () => new RangeError('maya@example.com weighs\n    at least 57.3 kg');

function expectNoMessage({ message, stack }) {
  expect(message).toBe('RangeError');
  expect(stack).toContain('crashReporter.test');
  expect(stack).not.toMatch(/maya|57\.3/);
}

beforeEach(() => {
  NativeModules.NativeRNFBTurboCrashlytics = {};
  mockInstance.isCrashlyticsCollectionEnabled = false;
});

test('a build without Firebase never loads the library', () => {
  delete NativeModules.NativeRNFBTurboCrashlytics;
  guardAutomaticCrashReports();
  crashReporter.setEnabled(true);
  crashReporter.report(telling());
  expect(mockLoad).not.toHaveBeenCalled();
  expect(mockCrashlytics.getCrashlytics).not.toHaveBeenCalled();
});

test('nothing is reported until switched on, and then only the type and the frames', () => {
  crashReporter.report(telling());
  expect(mockCrashlytics.recordError).not.toHaveBeenCalled();

  crashReporter.setEnabled(true);
  crashReporter.report(telling());
  crashReporter.report('57.3 kg');
  const [[, error], [, text]] = mockCrashlytics.recordError.mock.calls;
  expectNoMessage(error);
  expect(text.message).toBe('Thrown string');
});

test('an uncaught error loses its message too, and crashes kept while off are deleted', () => {
  const crashlyticsHandler = jest.fn();
  ErrorUtils.setGlobalHandler(crashlyticsHandler);
  guardAutomaticCrashReports();
  ErrorUtils.getGlobalHandler()(telling(), true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(expect.any(Error), true);
  expectNoMessage(crashlyticsHandler.mock.calls[0][0]);
  expect(mockCrashlytics.deleteUnsentReports).toHaveBeenCalled();
});

test('a failure in Crashlytics goes no further', () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  mockCrashlytics.getCrashlytics.mockImplementationOnce(() => {
    throw new Error('No Firebase app');
  });
  crashReporter.report(telling());
  expect(warn).toHaveBeenCalledTimes(1);
});
