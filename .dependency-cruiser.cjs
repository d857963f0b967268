const TESTS = '\\.test\\.tsx?$|/test/';

/** Each layer may import only those after it. */
const pointDown = (root, layers) =>
  layers.slice(1).map((layer, index) => ({
    name: `${layer}-imports-only-layers-below`,
    severity: 'error',
    from: { path: `^${root}/${layer}/`, pathNot: TESTS },
    to: {
      path: `^${root}/(${layers.slice(0, index + 1).join('|')})[/.]`,
      // Route parameters and the store's shape are types that every layer may name.
      dependencyTypesNot: root === 'mobile' ? ['type-only'] : [],
    },
  }));

const never = (name, from, to) => ({ name, severity: 'error', from, to });
const source = (path, ...except) => ({ path, pathNot: [TESTS, ...except] });

module.exports = {
  forbidden: [
    ...pointDown('mobile', [
      'app',
      'components',
      'hooks',
      'store',
      'services',
      'utils',
      'constants',
    ]),
    ...pointDown('server/src', ['cli', 'demo', 'features', 'views', 'rules', 'core']),
    never('contract-stands-alone', { path: '^contract/' }, { path: '^(server|mobile)/' }),
    never('contract-runs-on-a-phone', source('^contract/'), { dependencyTypes: ['core'] }),
    never('app-never-imports-server', { path: '^mobile/' }, { path: '^server/' }),
    never('server-never-imports-app', { path: '^server/' }, { path: '^mobile/' }),
    never('feature-imports-no-other-feature', source('^server/src/features/([^/]+)/'), {
      path: '^server/src/features/',
      pathNot: '^server/src/features/$1/',
    }),
    never(
      'only-the-command-picks-adapters',
      source('^server/src/', '^server/src/(cli|adapters)/'),
      {
        path: '^server/src/adapters/',
      },
    ),
    never('adapters-know-only-core', source('^server/src/adapters/'), {
      path: '^server/src/(?!adapters/|core/)',
    }),
    never('kit-knows-no-product', source('^mobile/components/ui/'), {
      path: '^mobile/components/(?!ui/)',
    }),
    never(
      'screens-reach-the-api-through-hooks',
      source('^mobile/(app|components)/', '^mobile/app/launch'),
      {
        path: '^mobile/services/api/transport|^node_modules/axios/',
      },
    ),
    never('source-imports-no-tests', source('^(contract|server|mobile)/'), {
      path: TESTS,
      pathNot: 'node_modules',
    }),
    never('server-ships-without-dev-packages', source('^server/src/'), {
      dependencyTypes: ['npm-dev'],
      dependencyTypesNot: ['type-only'],
      pathNot: '@types/',
    }),
    // Tables point at each other by foreign keys, which Drizzle resolves lazily.
    never(
      'no-cycles',
      { pathNot: '/database/schema/' },
      {
        circular: true,
        viaOnly: { dependencyTypesNot: ['type-only', 'dynamic-import'] },
      },
    ),
    never('imports-resolve', {}, { couldNotResolve: true }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(server|mobile)/(dist|\\.expo|android|ios)/' },
    tsPreCompilationDeps: true,
    combinedDependencies: true,
    skipAnalysisNotInRules: true,
    webpackConfig: { fileName: 'scripts/importAliases.cjs' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
