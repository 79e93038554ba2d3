const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Expo's own fetch needs native code. This leaves Node's in place, for the tests' calls to real servers.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const projectFor = (platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/dist'],
    resolver: 'react-native-reanimated/jest/resolver',
    // The build of axios for phones needs their XMLHttpRequest; this one speaks real HTTP from Node.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
        pattern.replace('|expo|', '|expo|@shopify|fast-check|pure-rand|'),
    ),
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/../e2e/support/seedProperties.ts', '<rootDir>/test/support/setUp.ts'],
});

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 180_000 };
