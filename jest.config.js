module.exports = {
  testEnvironment: 'node',
  testTimeout: 60000,
  // Globals are slow to reach inside Jest's sandbox, and the simulations reach these most.
  sandboxInjectedGlobals: ['Object', 'Array', 'JSON', 'Math'],
  roots: ['<rootDir>/test'],
  setupFiles: ['<rootDir>/test/support/setup.ts'],
  testMatch: ['**/*.test.ts'],
  // These ship as ES modules only.
  transformIgnorePatterns: ['node_modules/(?!(@noble|@exodus|marked)/)'],
  // Jest 29 can't resolve chrono's wildcard export. This is the file Node itself resolves.
  moduleNameMapper: { '^chrono-node/en$': require.resolve('chrono-node/en') },
};
