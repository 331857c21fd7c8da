import js from '@eslint/js';
import prettier from 'eslint-config-prettier/flat';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const tests = ['__tests__/**', 'test/**'];

const folders = (...names) => names.map(name => `**/${name}/*`);
const standIns = folders('dev', 'test', '__tests__', 'bench');
const adapters = folders('platform/native', 'platform/web', 'platform/node');
const react = ['react', 'react-native', 'react-native-*', '@react-*/*'];
const views = folders('screens', 'components');
const state = folders('context', 'hooks', 'navigation');
const effects = folders('store', 'api', 'sync', 'platform');
const outsideApp = [...adapters, ...folders('server', 'web')];
const belowReact = [...outsideApp, ...react, ...views, ...state];
const pure = [...belowReact, ...effects];

/** One line of the table in docs/architecture.md: what these files may not import. */
const layer = (files, group) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          { group: standIns, message: 'Shipped code imports no stand-in.' },
          { group, message: 'See the layers in docs/architecture.md.' },
        ],
      },
    ],
  },
});

const isOnlyIterable = type =>
  !type.getProperty('length') &&
  type.getProperties().some(({ name }) => name.startsWith('__@iterator'));

const typedArraySource = {
  create: context => ({
    'NewExpression[callee.name=/\\dArray$/], CallExpression[callee.object.name=/\\dArray$/]':
      ({ arguments: [node] }) => {
        const type =
          node && context.sourceCode.parserServices.getTypeAtLocation(node);
        if (type && (type.types ?? [type]).some(isOnlyIterable))
          context.report({
            node,
            message:
              'Hermes makes an empty typed array of a set or an iterator.',
          });
      },
  }),
};

export default defineConfig(
  { ignores: ['android/', 'ios/', 'dist/', '.cache/', 'coverage/'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {
      globals: globals.node,
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [ts.configs.recommended],
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: tests,
    extends: [ts.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
  },
  {
    files: ['App.tsx', '{src,web,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    plugins: { hermes: { rules: { 'typed-array-source': typedArraySource } } },
    rules: { 'hermes/typed-array-source': 'error' },
  },
  {
    files: ['src/screens/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXIdentifier[name=FlashList]',
          message: 'Use LongList, which the keyboard can walk.',
        },
      ],
    },
  },
  { files: tests, languageOptions: { globals: globals.jest } },
  layer(['contract/**'], [...react, ...folders('src', 'server')]),
  layer(['src/utils/**'], [...pure, ...folders('notes')]),
  layer(['src/notes/**'], [...pure, ...folders('graph', 'suggest', 'export')]),
  layer(['src/{graph,suggest,export,assist}/**'], pure),
  layer(['src/store/**'], [...belowReact, ...folders('api')]),
  layer(['src/api/**'], [...belowReact, ...folders('store', 'sync')]),
  layer(['src/{sync,editing}/**'], belowReact),
  layer(['src/platform/**'], [...views, ...state, ...folders('store')]),
  layer(['src/{theme,locales}/**'], [...outsideApp, ...views, ...state]),
  layer(['src/{context,hooks}/**'], [...outsideApp, ...views]),
  layer(['src/components/**'], [...outsideApp, ...folders('screens')]),
  layer(['App.tsx', 'src/{screens,navigation}/**'], outsideApp),
  layer(['editor/**'], pure),
  layer(['index.js', 'web/**'], folders('server')),
  layer(
    ['server/**'],
    [...react, ...views, ...state, ...folders('src/store', 'src/platform')],
  ),
  prettier,
);
