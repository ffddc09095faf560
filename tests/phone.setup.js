require('./common.setup');
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `dotcast://${path}`,
  getLinkingURL: () => null,
  resolveScheme: () => 'dotcast',
  addEventListener: () => ({ remove: () => undefined }),
}));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useLocales: jest.fn(() => [{ languageCode: 'en' }]),
  useCalendars: jest.fn(() => [{ uses24hourClock: true, timeZone: 'UTC' }]),
}));
jest.mock('expo-video', () => {
  const { useState } = require('react');
  const createPlayer = () => ({
    play: jest.fn(),
    pause: jest.fn(),
    replaceAsync: jest.fn(async () => undefined),
    addListener: () => ({ remove: () => undefined }),
  });
  return { VideoView: require('react-native').View, useVideoPlayer: () => useState(createPlayer)[0] };
});

require('react-native-reanimated').setUpTests();
require('@testing-library/react-native').configure({ asyncUtilTimeout: 20_000 });
