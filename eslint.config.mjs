import javascript from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const REACT_FILES = ['{apps/mobile,apps/backoffice,dev/mobile,dev/preview}/**/*.{ts,tsx}'];
const APP_NAMES = ['mobile', 'server', 'backoffice'];

const devImports = {
  group: ['**/dev/**', '@cocuyo/dev-*', '@cocuyo/fake-api'],
  message: 'Only tests may import dev/.',
};

function restrictAppImports(appNames) {
  return {
    regex: `^(@cocuyo/|(\\.\\./)+(apps/)?)(${appNames.join('|')})(/|$)`,
    message: 'Imports run one way: dev → apps → packages/core. No app imports another app.',
  };
}

function restrictImports(directory, patterns) {
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/mobile/android/', '**/mobile/ios/']),
  javascript.configs.recommended,
  { ignores: REACT_FILES, languageOptions: { globals: globals.node } },
  {
    files: REACT_FILES,
    extends: [expoConfig],
    // tsc already checks that imports resolve.
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,mts,tsx}'],
    extends: [typescript.configs.strict],
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // RTK Query declares an endpoint without an argument as `query<Result, void>`.
      '@typescript-eslint/no-invalid-void-type': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    // A statement that is not awaited runs outside its transaction.
    files: ['apps/server/src/**/*.ts'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': ['error', { checkThenables: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  restrictImports('packages/core', [
    devImports,
    restrictAppImports(APP_NAMES),
    { group: ['node:*'], message: 'packages/core also runs on the phone and performs no I/O.' },
  ]),
  ...APP_NAMES.map((appName) =>
    restrictImports(`apps/${appName}`, [
      devImports,
      restrictAppImports(APP_NAMES.filter((otherName) => otherName !== appName)),
    ]),
  ),
);
