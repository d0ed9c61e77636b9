const inNode = {
  transform: { '\\.(m?js|tsx?)$': '@swc/jest' },
  // These ship only as ES modules.
  transformIgnorePatterns: ['node_modules/(?!(uuid|@op-engineering/op-sqlite|fastify-type-provider-zod)/)'],
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
};

export default {
  testTimeout: 30_000,
  projects: [
    {
      ...inNode,
      displayName: 'node',
      testMatch: ['<rootDir>/{core,server,app,test}/**/*.test.ts'],
    },
    {
      displayName: 'phone',
      rootDir: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      transform: { '\\.(m?js|tsx?)$': ['babel-jest', { cwd: new URL('app', import.meta.url).pathname }] },
      transformIgnorePatterns: ['node_modules/(?!(@?react-native|@react-navigation|@op-engineering|lucide|uuid))'],
    },
  ],
};
