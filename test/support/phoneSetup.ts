import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

import { Dimensions } from 'react-native';

configure({ asyncUtilTimeout: 15_000 });
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `sevenpoint://${path}`,
}));
jest.mock('expo-localization', () => ({
  useLocales: () => [{ languageCode: 'en', regionCode: 'US', decimalSeparator: '.' }],
  useCalendars: () => [{ uses24hourClock: false }],
}));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

// Nothing is laid out under Jest, so the list is told its size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(60),
  };
});
