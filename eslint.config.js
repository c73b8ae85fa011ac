const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const SHIPPED_SOURCE = ['index.tsx', 'app/**', 'src/**'];
const REACT_LAYERS = ['@/components/*', '@/hooks/*', '@/contexts/*', '@/providers/*'];
const STORAGE_LAYERS = ['@/db/*', '@/sync/*'];
const DEVICE_PACKAGES = ['react', 'react-native*', 'expo*', 'swr'];

const sharedImportPatterns = [
  {
    group: ['**/dev/**', '**/server/**', '@tests/*'],
    message: 'Shipped app code must not import dev/, server/ or tests/.',
  },
  { group: ['../../*'], message: 'Use the @/ alias.' },
  {
    regex: '^(date-fns|@expo/vector-icons)$',
    message: 'Import by subpath: the package root bundles every module.',
  },
];

function restrictImports(files, group) {
  const layerPattern = {
    group,
    allowTypeImports: true,
    message: 'Imports run one way: see docs/architecture.md.',
  };
  return {
    files,
    rules: {
      'no-restricted-imports': ['error', { patterns: [...sharedImportPatterns, layerPattern] }],
    },
  };
}

// Jest and browsers implement these, so only a phone would show the crash.
const missingHermesApis = [
  'MemberExpression[property.name=/^(toSorted|groupBy)$/]',
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
  'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
].map((selector) => ({ selector, message: 'Hermes does not implement this API.' }));

const standInSelectors = [
  'Identifier[name="__DEV__"]',
  'JSXAttribute[name.name="tabIndex"]',
  'BinaryExpression[left.property.name="OS"][right.value="web"]',
].map((selector) => ({
  selector,
  message: 'Stand-ins belong to the dev entry point.',
}));

// Jest and browsers accept a string in any view. Prettier writes a stray space as {' '}.
const rawTextSelectors = [
  'JSXText[value=/\\S/]',
  'JSXExpressionContainer > Literal[value=type(string)]',
].map((selector) => ({
  selector: `:matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/]) > ${selector}`,
  message: 'React Native renders a string only inside a Text component.',
}));

module.exports = defineConfig([
  globalIgnores([
    'server',
    '**/dist',
    '**/.expo',
    'test-results',
    'src/lib/api.generated.ts',
    '**/*.css',
  ]),
  expoConfig,
  { rules: { 'no-nested-ternary': 'error' } },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{app,src,dev,scripts}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: SHIPPED_SOURCE,
    rules: {
      'no-restricted-imports': ['error', { patterns: sharedImportPatterns }],
      'no-restricted-syntax': [
        'error',
        ...missingHermesApis,
        ...standInSelectors,
        ...rawTextSelectors,
      ],
    },
  },
  restrictImports(['app/**', 'src/components/**'], ['@/services/*', ...STORAGE_LAYERS]),
  restrictImports(['src/hooks/**'], ['@/components/*', ...STORAGE_LAYERS]),
  restrictImports(['src/services/**'], [...REACT_LAYERS, ...DEVICE_PACKAGES]),
  restrictImports(['src/{db,sync}/**'], [...REACT_LAYERS, ...DEVICE_PACKAGES, '@/services/*']),
  restrictImports(
    ['src/{domain,reports,utils}/**'],
    [...REACT_LAYERS, ...DEVICE_PACKAGES, ...STORAGE_LAYERS, '@/services/*', '@/lib/apiClient'],
  ),
]);
