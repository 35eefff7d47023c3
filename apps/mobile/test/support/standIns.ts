import { createHash, randomUUID } from 'node:crypto';
import { notifeeStandIn } from './notifee';
import { listen, listenersOf, phone } from './phone';
import { videoStandIn } from './player';

function reading<Result>(read: (...args) => Result) {
  return async (...args) => {
    if (phone.failsToRead) throw new Error('The store cannot be read');
    return read(...args);
  };
}

const LIST_LAYOUT = '@shopify/flash-list/dist/recyclerview/utils/measureLayout';
const sized = (height: number) => () => ({ x: 0, y: 0, width: 390, height });

const STAND_INS = {
  '@react-native-async-storage/async-storage': () => ({
    getAllKeys: reading(() => [...phone.storage.keys()]),
    multiGet: reading(async (keys) => {
      await phone.beforeRead?.(keys);
      return keys.map((key) => [key, phone.storage.get(key) ?? null]);
    }),
    async multiSet(pairs) {
      if (phone.failsToWrite) throw new Error('database or disk is full');
      for (const [key, value] of pairs) phone.storage.set(key, value);
    },
    multiRemove: async (keys) => keys.forEach((key) => phone.storage.delete(key)),
  }),
  'expo-secure-store': () => ({
    getItemAsync: async (key) => phone.keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void phone.keychain.set(key, value),
    deleteItemAsync: async (key) => void phone.keychain.delete(key),
  }),
  '@react-native-community/netinfo': () => ({
    configure() {},
    addEventListener(listener) {
      const report = () => listener({ isConnected: phone.isOnline });
      report();
      return listen('network', report);
    },
  }),
  'expo-localization': () => ({ getLocales: () => [{ languageCode: phone.language }] }),
  'expo-crypto': () => ({
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
    randomUUID,
  }),
  'expo-apple-authentication': () => ({
    ...jest.requireActual('expo-apple-authentication'),
    AppleAuthenticationButton: require('react-native').Pressable,
    async signInAsync({ nonce }) {
      if (phone.apple instanceof Error) throw phone.apple;
      return { ...phone.apple, identityToken: `${phone.apple.identityToken}:${nonce}` };
    },
  }),
  '@react-native-firebase/crashlytics': () => {
    if (!phone.hasFirebase) throw new Error('The native module is not linked');
    return {
      getCrashlytics() {
        ErrorUtils.setGlobalHandler((error) => phone.crashReports.push(error));
        return { isCrashlyticsCollectionEnabled: true };
      },
      recordError: (_crashlytics, error) => phone.crashReports.push(error),
    };
  },
  '@react-native-community/datetimepicker': () => ({
    __esModule: true,
    default: 'DateTimePicker',
    DateTimePickerAndroid: { open: (dialog) => (phone.timeDialog = dialog) },
  }),
  '@notifee/react-native': notifeeStandIn,
  // With no sizes, a list takes all of its rows to be in view.
  [LIST_LAYOUT]: () => ({
    ...jest.requireActual(LIST_LAYOUT),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(100),
  }),
  'expo-video': videoStandIn,
  'expo-sharing': () => ({ shareAsync: async () => {} }),
  'expo-speech': () => ({ speak: (_text, { onDone }) => onDone(), stop: async () => {} }),
  '@expo/vector-icons/Ionicons': () =>
    Object.assign((props) => require('react').createElement('Ionicons', props), { loadFont: async () => {} }),
  'react-native-safe-area-context': () => require('react-native-safe-area-context/jest/mock').default,
  'react-native-worklets': () => require('react-native-worklets/lib/module/mock'),
  'react-native-reanimated': () => require('react-native-reanimated/mock'),
};

/** Replaces each library's native half, in a module registry that has just been reset. */
export function installStandIns() {
  for (const [name, standIn] of Object.entries(STAND_INS)) jest.doMock(name, standIn);
  require('react-native-gesture-handler/jestSetup');

  const { AppState, BackHandler, Linking, NativeModules } = require('react-native');
  AppState.addEventListener = (event, listener) => ({ remove: listen(`appState:${event}`, listener) });
  BackHandler.addEventListener = (_event, listener) => ({ remove: listen('back', listener) });
  Linking.openSettings = async () => void (phone.openedSettings += 1);
  NativeModules.NativeRNFBTurboCrashlytics = phone.hasFirebase ? {} : undefined;
}

/** As Android does: the latest listener first. False when none takes it, and the system leaves the app. */
export function offerBackPress() {
  return listenersOf('back')
    .reverse()
    .some((listener) => listener());
}
