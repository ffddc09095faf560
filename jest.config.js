const { availableParallelism } = require('node:os');
const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/.output', '<rootDir>/.data'],
};

const UNTRANSPILED_PACKAGES = ['lucide-react-native', 'sonner-native', 'reanimated-color-picker', 'nativewind'];
const NATIVE_SERVICE_TESTS = '<rootDir>/services/native/**/*.test.ts';

function createPhoneProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', NATIVE_SERVICE_TESTS],
    setupFilesAfterEnv: ['<rootDir>/tests/phone.setup.js'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
    ),
  };
}

module.exports = {
  testTimeout: 60_000,
  // jest's default leaves one core idle, which doubles the time on a machine with two.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/services/native/'],
      setupFiles: ['<rootDir>/tests/common.setup.js'],
      transform: { '\\.[jt]sx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
