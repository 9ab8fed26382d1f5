// Besides style, this file keeps imports running one way (docs/architecture.md).
const forbid = (files, ...groups) => ({
  files,
  excludedFiles: ['**/__tests__/**'],
  rules: { 'no-restricted-imports': ['error', { patterns: groups }] },
});
const ONE_WAY = 'Imports run one way: see docs/architecture.md.';
const above = (...folders) => ({
  group: folders.map(folder => `**/${folder}/**`),
  message: ONE_WAY,
});

// Each folder may import those after it.
const APP_LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'services',
  'api',
  'i18n',
  'store',
  'config',
];
const SERVICE_LAYERS = ['push', 'edits', 'cache', 'connection', 'session', 'storage', 'device'];
const WITHOUT_API = ['screens', 'components', 'storage', 'device'];

// By relative path, since store/ has files with the names of folders in services/.
const appFolders = names => ({
  group: names.flatMap(name => ['..', '../..', '../../..'].map(up => `${up}/${name}`)),
  message: ONE_WAY,
});
const layered = (parent, layers, outerLayers = []) =>
  layers.map((layer, index) =>
    forbid(
      [`${parent}/${layer}/**`],
      above('server'),
      appFolders([
        'App',
        ...outerLayers,
        ...layers.slice(0, index),
        ...(WITHOUT_API.includes(layer) ? ['api'] : []),
      ]),
    ),
  );

const SUBJECT_POSITIONS = [
  'Property[key.name="queryKey"] > ArrayExpression > Literal:first-child',
  'Property[key.name="reloads"] > ArrayExpression > Literal',
  'CallExpression[callee.name="reloadSubjects"] > ArrayExpression > Literal',
  'CallExpression[callee.name=/^(usePagedQuery|reloadWhere|queriesOf)$/] > Literal:first-child',
];
const onlyThroughScope = {
  group: ['sequelize', 'better-sqlite3', 'mysql2', '**/models/**'],
  message: 'Reach the database through the scope, which confines it to one studio.',
};
const noHttp = { group: ['express'], message: 'Services know nothing of HTTP.' };
const pure = {
  group: ['node:*', 'react*'],
  message: 'Rules run on both the server and the phone.',
};

const notInHermes = 'Hermes, the phones’ JavaScript engine, lacks this.';
const missingOnPhones = {
  'no-restricted-globals': [
    'error',
    ...['structuredClone', 'TextDecoder'].map(name => ({ name, message: notInHermes })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      'toSorted',
      'toBase64',
      'fromBase64',
      'fromAsync',
      'throwIfAborted',
      'randomUUID',
      'subtle',
      'PluralRules',
      'RelativeTimeFormat',
      'ListFormat',
      'Segmenter',
      'supportedValuesOf',
    ].map(property => ({ property, message: notInHermes })),
    ...['Object', 'Map'].map(object => ({ object, property: 'groupBy', message: notInHermes })),
    { object: 'AbortSignal', property: 'timeout', message: notInHermes },
  ],
};

module.exports = {
  root: true,
  ignorePatterns: ['mobile/web/dist', 'mobile/android', 'mobile/ios', 'tmp', 'data', '!.*.cjs'],
  extends: ['eslint:recommended'],
  env: { es2022: true },
  parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
  rules: {
    curly: ['error', 'multi-line'],
    eqeqeq: ['error', 'always', { null: 'ignore' }],
    'no-shadow': 'error',
    'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    'prefer-const': 'error',
  },
  overrides: [
    {
      files: ['server/**', 'scripts/**', 'bench/**', 'e2e/**', '*.cjs', '*.mjs'],
      env: { node: true },
    },
    { files: ['rules/**'], globals: { Intl: 'readonly' } },
    { files: ['**/__tests__/**', 'e2e/**', 'mobile/jest/**'], env: { jest: true } },
    {
      files: ['mobile/**/*.js'],
      extends: ['@react-native'],
      parserOptions: { babelOptions: { cwd: `${__dirname}/mobile` } },
      rules: {
        curly: ['error', 'multi-line'],
        'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
        'no-void': 'off',
        'react-native/no-color-literals': 'error',
        'react-native/no-unused-styles': 'error',
      },
    },
    { files: ['mobile/web/**', '*.web.js', 'e2e/**', 'bench/**'], env: { browser: true } },
    {
      files: ['server/{routes,jobs,services}/**'],
      rules: {
        'no-restricted-properties': [
          'error',
          ...['driver', 'writes'].map(property => ({
            property,
            message: onlyThroughScope.message,
          })),
        ],
      },
    },
    {
      files: ['mobile/src/**', 'rules/**'],
      excludedFiles: ['*.web.js', '**/__tests__/**'],
      rules: missingOnPhones,
    },
    forbid(['rules/**'], above('server', 'mobile'), pure),
    forbid(['server/routes/**', 'server/jobs/**'], above('cli', 'mobile'), onlyThroughScope),
    forbid(
      ['server/services/**'],
      above('routes', 'jobs', 'middlewares', 'cli', 'mobile'),
      onlyThroughScope,
      noHttp,
    ),
    forbid(['server/models/**'], above('services', 'routes', 'jobs', 'middlewares', 'cli')),
    ...layered('mobile/src', APP_LAYERS),
    ...layered('mobile/src/services', SERVICE_LAYERS, [
      ...APP_LAYERS.slice(0, APP_LAYERS.indexOf('services')),
      'startup',
    ]),
    {
      files: ['mobile/src/**'],
      excludedFiles: ['**/__tests__/**', '**/common/useQuery.js'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: SUBJECT_POSITIONS.join(),
            message: 'Take it from SUBJECTS in rules/subjects.js.',
          },
          {
            selector:
              'ImportDeclaration[source.value=/^react-native(-paper)?$/] > ImportSpecifier[imported.name=/^(Modal|Portal|Dialog)$/]',
            message:
              'Use Sheet, Overlay or confirm, which the lock and the double-tap guard cover.',
          },
          {
            selector:
              'ImportDeclaration[source.value="@tanstack/react-query"] > ImportSpecifier[imported.name=/^use\\w*Quer(y|ies)$/]',
            message: 'Take it from hooks/common/useQuery.js, which pauses with its screen.',
          },
        ],
      },
    },
  ],
};
