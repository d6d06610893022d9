// Santiago skips a midnight each year, and Lord Howe shifts its clocks by half an hour.
const ZONES = ['Europe/Berlin', 'America/Santiago', 'Australia/Lord_Howe', 'Asia/Kolkata']
const SEED = ['<rootDir>/test/seed-properties.js']

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' }
const onNode = {
  moduleNameMapper,
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/scripts'],
  transform: { '\\.ts$': 'babel-jest' },
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    ...ZONES.map(timeZone => ({
      ...onNode,
      displayName: timeZone,
      testMatch: ['<rootDir>/src/{core,report,health}/**/*.test.ts'],
      testEnvironment: '<rootDir>/test/zone-environment.js',
      testEnvironmentOptions: { timeZone },
      setupFiles: SEED,
    })),
    { ...onNode, displayName: 'drawing', testMatch: ['<rootDir>/src/drawing/**/*.test.ts'], setupFiles: SEED },
    { ...onNode, displayName: 'scripts', testMatch: ['<rootDir>/scripts/**/*.test.ts'] },
    { ...onNode, displayName: 'native-build', testMatch: ['<rootDir>/test/native-build.test.ts'] },
    {
      displayName: 'app',
      preset: 'jest-expo',
      moduleNameMapper,
      roots: onNode.roots,
      testMatch: ['<rootDir>/src/{components,hooks,lib,providers,stores,theme}/**/*.test.{ts,tsx}'],
      setupFiles: ['<rootDir>/test/phone-setup.js'],
    },
  ],
}
