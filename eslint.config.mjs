import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import importPlugin from 'eslint-plugin-import';
import reactHooks from 'eslint-plugin-react-hooks';
import typescript from 'typescript-eslint';

/** The directories of src/. Each imports only those that follow it. */
const layers = [
  'platform',
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'api',
  'theme',
  'assets',
  'utils',
  'types',
];

const devRestriction = {
  regex: '^(\\.{1,2}/)+dev(/|$)',
  message: 'Release code must not import dev/.',
};

const platformRestriction = {
  regex: '^(@|\\./src)/platform(/|$)',
  message: 'Only entry points import platform/.',
};

const restrictionsByLayer = {
  components: [
    {
      regex: '/services/repositories(/|$)',
      message: 'Components receive data through props or hooks.',
    },
  ],
  services: [
    {
      regex: '^(@tanstack/|@)?react($|[-/])',
      message: 'services/ must not depend on React or React Native.',
    },
  ],
};

const NON_TEXT_ELEMENT =
  'JSXElement[openingElement.name.name!=/^Typography$|Text$/]';

/** Code that works in the browser preview and in Jest, but not on a device. */
const deviceRestrictions = [
  {
    selector: `${NON_TEXT_ELEMENT} > JSXText[value=/\\S|^ +$/]`,
    message: 'React Native renders text only inside a text component.',
  },
  {
    selector: `${NON_TEXT_ELEMENT} > JSXExpressionContainer > :matches(Literal, TemplateLiteral)`,
    message: 'React Native renders text only inside a text component.',
  },
  {
    selector:
      ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > LogicalExpression[operator="&&"] > ' +
      '.left:matches([name=/(Cents|Count|Index)$/], [property.name=/^(length|size)$|(Cents|Count|Index)$/])',
    message:
      'Compare the number explicitly: `0 && …` renders 0 outside a text component.',
  },
  {
    selector: 'JSXAttribute[name.name="aria-live"]',
    message: 'Use LiveText: iOS and every native Text ignore aria-live.',
  },
  {
    selector: 'ImportDeclaration[source.value="date-fns"]',
    message: 'Import a subpath of date-fns: Metro has no tree shaking.',
  },
];

const restrictImports = (files, patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const createLayerConfig = (layer, index) =>
  restrictImports(
    [`src/${layer}/**/*.{ts,tsx}`],
    [
      devRestriction,
      ...(restrictionsByLayer[layer] ?? []),
      ...layers.slice(0, index).map(higherLayer => ({
        regex: `^(@/|(\\.\\./)+)${higherLayer}(/|$)`,
        message: `${layer}/ must not import the higher layer ${higherLayer}/.`,
      })),
    ],
  );

export default defineConfig(
  globalIgnores([
    'android',
    'build',
    'coverage',
    'ios',
    'server',
    'src/api/generated',
    'test-results',
    'vendor',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    files: ['**/*.tsx', 'src/**/use*.ts', 'src/hooks/**'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    plugins: { import: importPlugin },
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports', disallowTypeAnnotations: false },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
      'import/order': [
        'error',
        {
          groups: [
            'builtin',
            'external',
            'internal',
            'parent',
            'sibling',
            'index',
          ],
          pathGroups: [
            { pattern: 'react', group: 'external', position: 'before' },
            { pattern: 'react-native', group: 'external', position: 'before' },
          ],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['App.tsx', '{src,dev,bench}/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['*.config.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    rules: { 'no-restricted-syntax': ['error', ...deviceRestrictions] },
  },
  restrictImports(['index.js'], [devRestriction]),
  restrictImports(['App.tsx'], [devRestriction, platformRestriction]),
  layers.map(createLayerConfig),
);
