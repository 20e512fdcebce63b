const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// Each layer lists the only other layers that it may import.
const ALLOWED_IMPORTS = {
  screens: ['components', 'context', 'services', 'domain', 'constants', 'locales'],
  components: ['context', 'services', 'domain', 'constants'],
  services: ['context', 'storage', 'domain', 'constants', 'locales'],
  context: ['storage', 'domain', 'constants', 'locales'],
  device: ['context', 'domain', 'constants'],
  pages: ['domain', 'constants'],
  storage: ['domain', 'constants'],
  domain: ['constants'],
  constants: [],
  locales: [],
};
const LAYERS = [...Object.keys(ALLOWED_IMPORTS), 'dev', 'test', 'scripts'];

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: layer,
  from: LAYERS.filter((other) => other !== layer && !allowedLayers.includes(other)),
}));
const entryZones = [
  { target: 'App.js', from: ['device', 'storage', 'dev', 'test', 'scripts'] },
  { target: ['index.js', 'dev/local'], from: 'dev', except: ['./local'] },
  { target: ['index.js', 'dev'], from: ['test', 'scripts'] },
];

module.exports = defineConfig([
  globalIgnores(['**/build', 'android', 'ios', 'screenshots', '**/generated', '**/.expo']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-console': 'error',
      'no-nested-ternary': 'error',
      'max-lines': ['error', { max: 300, skipBlankLines: true }],
      'import/named': 'error',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...entryZones] },
      ],
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Pass a browser implementation from dev/index.js instead of branching on web.',
        },
        {
          selector:
            "JSXElement[openingElement.name.name!='Text'] > JSXExpressionContainer > Literal",
          message: 'A string outside <Text> throws on a phone.',
        },
      ],
    },
  },
  {
    files: ['domain/**', 'storage/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^@?(react|expo)' }] }],
    },
  },
  {
    files: ['scripts/**', 'test/**', 'plugins/**', '**/*.config.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  { files: ['scripts/**'], rules: { 'no-console': 'off' } },
]);
