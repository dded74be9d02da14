import js from '@eslint/js'
import prettier from 'eslint-config-prettier'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig } from 'eslint/config'
import globals from 'globals'
import tseslint from 'typescript-eslint'

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**']

const TOOLING_IMPORTS = {
  regex: '^@tadween/(dev|e2e|bench)(/|$)|^(\\.\\./)+(dev|e2e|bench)/',
  message: 'src/ must not import dev/, e2e/ or bench/.',
}
const TEST_IMPORTS = { regex: '(^|/)test/', message: 'Production code must not import test/.' }
const DEVICE_IMPORTS = {
  regex:
    '^(expo($|-|/)|@dr\\.pogodin/|@notifee/|@react-native-(async-storage|community|documents)/|react-native-(?!svg|screens|safe-area-context))|(^|/)native/',
  message: 'Device libraries are imported only in src/mobile/src/platform/native/.',
}
const PLATFORM_IMPORTS = {
  regex: '^(node:|react($|-))',
  message: 'The domain runs on the server and the phone, so it imports neither platform.',
}

function createWorkspacePattern(workspaceNames) {
  return {
    regex: `^(@tadween/|(\\.\\./)+)(${workspaceNames.join('|')})(/|$)`,
    message: 'Imports point from mobile and backend to domain only.',
  }
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [TOOLING_IMPORTS, TEST_IMPORTS, ...patterns] },
      ],
    },
  }
}

export default defineConfig(
  { ignores: ['**/dist/', '**/build/', '.data/', '**/test-results/'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['{src/mobile,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  restrictImports(
    ['src/domain/src/**'],
    [createWorkspacePattern(['backend', 'mobile']), PLATFORM_IMPORTS]
  ),
  restrictImports(['src/backend/src/**'], [createWorkspacePattern(['mobile'])]),
  restrictImports(
    ['src/mobile/src/**/*.{ts,tsx}', 'src/mobile/App.tsx'],
    [createWorkspacePattern(['backend']), DEVICE_IMPORTS]
  ),
  restrictImports(
    ['src/mobile/src/platform/native/**', 'src/mobile/index.js'],
    [createWorkspacePattern(['backend'])]
  ),
  prettier
)
