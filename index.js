import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { getReactNativePersistence } from 'firebase/auth';
import { Appearance } from 'react-native';

import { storeBillingModule } from './modules/store-billing';
import App from './src/App';
import { createAuthStorage } from './src/services/authStorage';
import { createBillingService } from './src/services/billing';
import { createBiometricsService } from './src/services/biometrics';
import { readFirebaseConfig, readOperatorConfig } from './src/services/config';
import { createCrashReportService } from './src/services/crashReports';
import { createCryptoService } from './src/services/crypto';
import { createFilesService } from './src/services/files';
import { createFirebaseServices, initializeFirebase } from './src/services/firebase';
import { createKeyStoreService } from './src/services/keyStore';
import NativeDateTimePicker from './src/services/NativeDateTimePicker';
import { createNetworkService } from './src/services/network';
import { createPushService } from './src/services/push';
import { createScreenReaderService } from './src/services/screenReader';
import { createShareSheetService } from './src/services/shareSheet';

const firebaseClients = initializeFirebase({
  ...readFirebaseConfig(),
  persistence: getReactNativePersistence(createAuthStorage(AsyncStorage)),
});

const services = {
  ...createFirebaseServices(firebaseClients),
  billing: createBillingService(storeBillingModule),
  biometrics: createBiometricsService(),
  clock: { now: Date.now },
  crashReports: createCrashReportService({ dsn: process.env.EXPO_PUBLIC_SENTRY_DSN }),
  crypto: createCryptoService(),
  DateTimePicker: NativeDateTimePicker,
  files: createFilesService(),
  keyStore: createKeyStoreService(SecureStore),
  nativeAppearance: Appearance,
  network: createNetworkService(),
  operator: readOperatorConfig(),
  push: createPushService(Notifications),
  screenReader: createScreenReaderService(),
  shareSheet: createShareSheetService(),
  storage: AsyncStorage,
};

function ProductionApp() {
  return <App services={services} />;
}

registerRootComponent(ProductionApp);
