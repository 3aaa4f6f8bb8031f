import { readdirSync } from 'node:fs'

import { defineConfig, globalIgnores } from 'eslint/config'
import importPlugin from 'eslint-plugin-import'
import reactHooks from 'eslint-plugin-react-hooks'
import importSort from 'eslint-plugin-simple-import-sort'
import typescript from 'typescript-eslint'

/** Top layer first. A directory imports from its own layer and the layers below it. */
const LAYERS = [
  ['app'],
  ['features'],
  ['components', 'hooks'],
  ['services'],
  ['providers', 'database', 'platform', 'theme'],
  ['domain'],
].map((layer) => layer.map((directory) => `./src/${directory}`))

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Import only from the same layer or a lower one.',
}))

const featureZones = readdirSync(new URL('src/features', import.meta.url)).map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
  message: 'Move code that two features share to src/components or src/hooks.',
}))

const developmentZone = {
  target: ['./src', './index.ts'],
  from: ['./dev', './test'],
  message: 'Production code must not import development or test code.',
}

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**']

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '{,dev/}{ios,android}', 'src/database/migrations']),
  typescript.configs.recommended,
  reactHooks.configs.flat.recommended,
  {
    plugins: { import: importPlugin, 'import-sort': importSort },
    settings: {
      'import/resolver': { typescript: true },
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: 'error',
      'import-sort/imports': 'error',
      'import/no-duplicates': 'error',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports', disallowTypeAnnotations: false },
      ],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['index.ts', '{src,dev,scripts}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, developmentZone] },
      ],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: "Import each icon from 'lucide-react-native/icons/<name>'.",
        },
      ],
    },
  },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
)
