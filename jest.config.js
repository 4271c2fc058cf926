const UNTRANSPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@shopify',
  '@invertase',
  '@op-engineering',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  // The first render transforms React Native's modules when the Babel cache is cold.
  testTimeout: 90_000,
};
