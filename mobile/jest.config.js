const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/nativeModules.ts'],
  // The tests run the components as the compiler ships them.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
  },
  moduleNameMapper: {
    '^push-gateway$': '<rootDir>/../dev/src/pushGateway.ts',
    // The app talks real HTTP here, which takes Node's build.
    '^axios$': require.resolve('axios'),
    '^ws$': require.resolve('ws'),
  },
})

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/startServer.js',
  globalTeardown: '<rootDir>/test/stopServer.js',
  testTimeout: 300_000,
  maxWorkers: 2,
}
