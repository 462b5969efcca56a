const fs = require('node:fs');
const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// Imports run down this list only.
const layers = ['app', 'screens', 'components', 'context', 'services', 'domain'];
const upwardImports = layers.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: layers.slice(0, index + 1).map((above) => `./src/${above}`),
}));
const otherScreens = fs.readdirSync('src/screens').map((screen) => ({
  target: `./src/screens/${screen}`,
  from: './src/screens',
  except: [`./${screen}`],
}));
const tooling = { target: ['./src', './index.ts'], from: ['./dev', './test', './bench'] };

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'test-results/', 'ios/', 'android/'] },
  expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...upwardImports, ...otherScreens, tooling] }],
      // tsc checks these, and they are slow because they parse every dependency.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    rules: {
      // Health records must never reach a log.
      'no-console': 'error',
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', 'parseFloat'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it: copy, then sort.' },
        { property: 'groupBy', message: 'Hermes may lack it: use domain/collections.' },
      ],
      // Every visible word comes from the message catalogue.
      'react/jsx-no-literals': 'error',
    },
  },
  {
    files: ['test/**'],
    // Jest's module factories are hoisted above imports, so they must require what they use.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^@?(react|expo)([-/]|$)' }] }],
    },
  },
]);
