// Runs before each of the app's test files: stands in for native modules, and gives each test a new phone.

import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { getNetworkStateAsync } from 'expo-network';

import { device, killProcess, resetDevice } from './device';
import { resetServices } from './services';
import { resetStores } from './stand-ins/zustand';

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('zustand', () => require('./stand-ins/zustand').zustand);
jest.mock('expo-sqlite', () => require('./stand-ins/expo-sqlite'));
jest.mock('expo-file-system/legacy', () =>
    Object.defineProperty(require('./stand-ins/expo-file-system').fileSystem, '__esModule', { value: true }),
);
jest.mock('@/storage/bundled-dictionary', () => require('./stand-ins/bundled-dictionary').bundledDictionary);
jest.mock('expo-asset', () => {
    const { bundledDictionary, dictionaryAsset } = require('./stand-ins/bundled-dictionary');
    const actual = jest.requireActual('expo-asset');
    const fromModule = actual.Asset.fromModule;
    actual.Asset.fromModule = (id: number) =>
        id === bundledDictionary.DICTIONARY_ASSET ? dictionaryAsset : fromModule(id);
    return actual;
});
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));
jest.mock('@/services/choose-services', () => require('./services'));
// NativeWind's runtime needs the style sheet that Metro compiles.
jest.mock('nativewind', () => ({
    VariableContextProvider: ({ children }: { children: unknown }) => children,
}));

const storeValues = jest.mocked(AsyncStorage.multiSet).getMockImplementation();

beforeEach(async () => {
    jest.clearAllTimers();
    resetDevice();
    resetStores();
    resetServices();
    jest.mocked(getNetworkStateAsync).mockResolvedValue({ isInternetReachable: true });
    await AsyncStorage.clear();
    jest.mocked(AsyncStorage.multiSet).mockImplementation(async (...args) => {
        if (device.isDiskFull) {
            throw new Error('database or disk is full');
        }
        return storeValues?.(...args);
    });
});

afterAll(killProcess);
