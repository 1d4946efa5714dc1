import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/tests/**', '**/*.test.{ts,tsx}', 'e2e/**'];
const DEV_IMPORTS = { regex: '(^|/)dev/|^@nawe/dev', message: 'Production code must not import from dev/.' };
const DEVICE_IMPORTS = {
  regex: '(^|/)device(/|$)',
  message: 'Only frontend/index.ts imports src/device/. Use the interfaces in src/adapters/.',
};
const NATIVE_IMPORTS = {
  regex:
    '^(expo-(?!font$|status-bar$|image$)|@react-native-(community|async-storage)/|react-native-(maps|quick-crypto|image-viewing)$)',
  message: 'Native modules belong in src/device/, behind an interface in src/adapters/.',
};
const ICON_BARREL = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'The barrel adds 2.5 MB to the bundle. Import lucide-react-native/icons/<name>.',
};

function restrictImports(patterns) {
  return { '@typescript-eslint/no-restricted-imports': ['error', { paths: [ICON_BARREL], patterns }] };
}

export default defineConfig(
  globalIgnores([
    '**/api/generated/',
    '**/dist/',
    '**/.expo/',
    '.runtime/',
    'backend/',
    'frontend/{android,ios}/',
    'playwright-report/',
  ]),
  expo,
  prettier,
  {
    // tsc checks imports, and these rules parse every dependency again.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'no-empty': 'error',
      'no-warning-comments': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      ...typescript.configs.recommended.at(-1).rules,
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    // Metro loads assets and lazily evaluated screens with require().
    files: ['frontend/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['web/**/*.{ts,tsx}'], ignores: TEST_FILES, rules: restrictImports([DEV_IMPORTS]) },
  {
    files: ['frontend/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports([DEV_IMPORTS]),
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator', 'indexedDB'],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression > Literal[value='web']",
          message: 'The app runs only on iOS and Android.',
        },
      ],
    },
  },
  {
    files: ['frontend/{app,src}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'frontend/src/device/**'],
    rules: restrictImports([DEV_IMPORTS, DEVICE_IMPORTS, NATIVE_IMPORTS]),
  },
  {
    files: TEST_FILES.map((pattern) => [pattern, '**/*.{ts,tsx}']),
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  // Playwright fixtures call a parameter named `use`, which is not a React hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
);
