// The libraries that only src/platform imports, backed by `phone`.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, PermissionsAndroid } from 'react-native';
import { testSodium as mockSodium } from '../support/create-test-vault';
import { fakeExpoModules as mockModules } from './fake-expo-modules';
import { phone as mockPhone, resetPhone } from './fake-phone';

jest.mock('../../modules/vault-native/src/vault-native-module', () => ({
  getVaultNative: () => mockPhone.native,
}));

// The phone's own binding is tested by `npm run test:native`.
jest.mock('../../src/platform/android-sodium', () => ({ createAndroidSodium: () => mockSodium }));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-file-system', () => {
  const { FileSystem } = mockModules;
  // As in the library, a directory's URI ends with a slash.
  class Directory {
    readonly uri: string;

    constructor(parent: { uri: string }, name: string) {
      this.uri = `${parent.uri}${name}/`;
    }

    static pickDirectoryAsync = jest.fn(FileSystem.pickDirectoryAsync);

    create() {
      FileSystem.createDirectory(this.uri);
    }
  }
  return {
    Directory,
    Paths: {
      document: { uri: FileSystem.documentDirectory },
      cache: { uri: FileSystem.cacheDirectory },
    },
  };
});

jest.mock('expo-document-picker', () => mockModules.ExpoDocumentPicker);

jest.mock('expo-share-intent', () => ({ ShareIntentModule: mockModules.ExpoShareIntentModule }));

jest.mock('../../modules/vault-native/src/file-intents-module', () => ({
  getFileIntents: () => mockPhone.fileIntents,
}));

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(mockModules.ExpoSharing.shareAsync) }));

jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation/src/ScreenOrientation.types'),
  lockAsync: jest.fn(mockModules.ExpoScreenOrientation.lockAsync),
}));

jest.mock('expo-secure-store/build/ExpoSecureStore', () => mockModules.ExpoSecureStore);

// Only the native half, so that the library's hooks run.
jest.mock('expo-localization/build/ExpoLocalization', () => {
  const { ExpoLocalization } = mockModules;
  const addListener = ExpoLocalization.addListener.bind(null, 'change');
  return {
    ...ExpoLocalization,
    addLocaleListener: addListener,
    addCalendarListener: addListener,
    removeSubscription: (subscription: { remove(): void }) => subscription.remove(),
  };
});

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
  hasHardwareAsync: jest.fn(mockModules.ExpoLocalAuthentication.hasHardwareAsync),
  getEnrolledLevelAsync: jest.fn(mockModules.ExpoLocalAuthentication.getEnrolledLevelAsync),
}));

// Only the native half, so that the library's own error handling runs.
jest.mock(
  '@infinitered/react-native-mlkit-face-detection/build/module/RNMLKitFaceDetectionModule',
  () => ({
    initialize: jest.fn(mockModules.RNMLKitFaceDetection.initialize),
    detectFaces: jest.fn(mockModules.RNMLKitFaceDetection.detectFaces),
  }),
);

jest.mock('react-native-pdf', () => jest.requireActual('./FakePdf').FakePdf);

jest.mock('expo-camera', () => jest.requireActual('./FakeCameraView'));

beforeEach(async () => {
  resetPhone();
  await AsyncStorage.clear();
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_type, listener) => mockPhone.addListener('appState', listener));
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
});
