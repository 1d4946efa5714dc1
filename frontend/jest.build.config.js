/**
 * Checks of the build output, which `npm run build` runs after the export.
 * @type {import('jest').Config}
 */
module.exports = { testMatch: ['<rootDir>/tests/build/*.test.ts'] };
