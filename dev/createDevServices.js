import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { Appearance, Platform } from 'react-native';

import { createAuthStorage } from '../src/services/authStorage';
import { createBiometricsService } from '../src/services/biometrics';
import { createCryptoService } from '../src/services/crypto';
import { createFilesService } from '../src/services/files';
import { createKeyStoreService } from '../src/services/keyStore';
import NativeDateTimePicker from '../src/services/NativeDateTimePicker';
import { createNetworkService } from '../src/services/network';
import { createPushService } from '../src/services/push';
import { createScreenReaderService } from '../src/services/screenReader';
import { createShareSheetService } from '../src/services/shareSheet';
import { browserBiometrics } from './browser/browserBiometrics';
import { browserClock } from './browser/browserClock';
import BrowserDateTimePicker from './browser/BrowserDateTimePicker';
import { browserFiles } from './browser/browserFiles';
import { browserSecureStore } from './browser/browserSecureStore';
import { browserShareSheet } from './browser/browserShareSheet';
import { withDemoKey } from './demoHousehold';
import { createEmulatorServices } from './emulatorServices';
import { EXAMPLE_OPERATOR } from './exampleOperator';
import { createFakeBilling } from './fakeBilling';
import { createFakePush } from './fakePush';

function createBrowserServices() {
  return {
    ...createEmulatorServices({ bundleUrl: location.origin, persistence: browserLocalPersistence }),
    biometrics: browserBiometrics,
    clock: browserClock,
    DateTimePicker: BrowserDateTimePicker,
    files: browserFiles,
    keyStore: createKeyStoreService(browserSecureStore),
    nativeAppearance: { setColorScheme() {} },
    push: createFakePush(),
    screenReader: { announce() {} },
    shareSheet: browserShareSheet,
  };
}

function createPhoneServices() {
  return {
    ...createEmulatorServices({
      bundleUrl: `http://${Constants.expoConfig.hostUri}`,
      persistence: getReactNativePersistence(createAuthStorage(AsyncStorage)),
    }),
    biometrics: createBiometricsService(),
    clock: { now: Date.now },
    DateTimePicker: NativeDateTimePicker,
    files: createFilesService(),
    keyStore: createKeyStoreService(SecureStore),
    nativeAppearance: Appearance,
    // Loaded lazily, because importing expo-notifications logs a warning in a browser.
    push: createPushService(require('expo-notifications')),
    screenReader: createScreenReaderService(),
    shareSheet: createShareSheetService(),
  };
}

export function createDevServices() {
  const platformServices = Platform.OS === 'web' ? createBrowserServices() : createPhoneServices();
  return {
    ...platformServices,
    billing: createFakeBilling(platformServices.clock),
    crashReports: { reportError: console.error },
    crypto: createCryptoService(),
    keyStore: withDemoKey(platformServices.keyStore),
    network: createNetworkService(),
    operator: EXAMPLE_OPERATOR,
    storage: AsyncStorage,
  };
}
