export default {
  testMatch: ['<rootDir>/{core,server,app,test}/**/*.test.ts'],
  testTimeout: 30_000,
  transform: { '\\.(m?js|tsx?)$': '@swc/jest' },
  // These ship only as ES modules.
  transformIgnorePatterns: ['node_modules/(?!(uuid|@op-engineering/op-sqlite|fastify-type-provider-zod)/)'],
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
};
