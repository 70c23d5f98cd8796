import path from 'node:path';
import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expoRules from 'eslint-config-expo/flat/utils/expo.js';
import reactRules from 'eslint-config-expo/flat/utils/react.js';
import imports from 'eslint-plugin-import';
import globals from 'globals';
import { existsSync, readdirSync } from 'node:fs';

const here = (folder) => path.join(import.meta.dirname, folder);
const app = (folder) => here(`mobile/src/${folder}`);
const server = (folder) => here(`backend/app/${folder}`);

const SHARED_PARTS = ['layout', 'people'];
const features = readdirSync(app('components')).filter((name) => !SHARED_PARTS.includes(name));

// Imports run one way: each layer may use only those after it.
const layered = (layers) =>
  layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1) }));

const sections = readdirSync(app('components/console')).filter((name) =>
  existsSync(app(`components/console/${name}/section.js`)),
);

const zones = [
  ...layered(['routes', 'services', 'models'].map(server)),
  ...layered(['navigation', 'components', 'store', 'services'].map(app)),
  ...features.map((name) => ({
    target: app(`components/${name}`),
    from: app('components'),
    except: [name, ...SHARED_PARTS].map((allowed) => `./${allowed}`),
  })),
  ...sections.map((name) => ({
    target: app(`components/console/${name}`),
    from: app('components/console'),
    except: [`./${name}`, './shared'],
  })),
  {
    target: app('components/console/shared'),
    from: app('components/console'),
    except: ['./shared'],
  },
  { target: app('components/people'), from: app('components'), except: ['./people', './layout'] },
  { target: app('components/layout'), from: app('components'), except: ['./layout'] },
  { target: here('rules'), from: [here('backend'), here('mobile')] },
  { target: [here('backend/app'), here('backend/cli')], from: here('backend/test') },
];

const appCode = ['mobile/src/**/*.js', 'mobile/{App,index}.js'];

const onPhonesToo = [
  'AbortController',
  'Blob',
  'FormData',
  'URL',
  'URLSearchParams',
  'WebSocket',
  '__DEV__',
  'cancelAnimationFrame',
  'clearInterval',
  'clearTimeout',
  'console',
  'fetch',
  'process',
  'requestAnimationFrame',
  'require',
  'setInterval',
  'setTimeout',
];

export default defineConfig([
  globalIgnores(['web', 'data', 'test-results', 'mobile/{android,ios,dist,.expo}']),
  js.configs.recommended,
  imports.flatConfigs.recommended,
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: {
      'import/resolver': {
        alias: { map: [['#rules', here('rules')]], extensions: ['.js', '.json'] },
      },
      'import/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_$' }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
      // The resolver cannot follow packages' export maps; Node and Metro fail loudly on those.
      'import/no-unresolved': ['error', { ignore: ['^[@a-z]'] }],
    },
  },
  {
    ignores: [...appCode, 'rules/*.js'],
    languageOptions: { globals: globals.node },
  },
  { files: ['mobile/**/*.js'], extends: [reactRules, expoRules] },
  {
    files: appCode,
    languageOptions: { globals: Object.fromEntries(onPhonesToo.map((name) => [name, 'readonly'])) },
  },
  {
    // The ways round no-undef by which a browser's API could still reach a phone.
    files: [...appCode, 'rules/*.js'],
    ignores: ['**/*.web.js'],
    rules: {
      'no-undef': ['error', { typeof: true }],
      'no-restricted-globals': ['error', 'globalThis'],
      'no-restricted-imports': [
        'error',
        { patterns: ['react-dom', 'react-native-web', '*.web', '*.web.js'] },
      ],
    },
  },
  {
    files: ['**/*.web.js', 'e2e/**/*.js', 'bench/app/**/*.js'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['mobile/test/**/*.js'], languageOptions: { globals: globals.jest } },
]);
