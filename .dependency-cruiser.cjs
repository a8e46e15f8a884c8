const APP = '^apps/mobile/src';
const TEST_FILES = '\\.test\\.tsx?$';

function forbid(name, from, to) {
  return { name, severity: 'error', from, to };
}

/** Returns the rules that let a feature under `root` reach another only through its index.ts. */
function isolateFeatures(name, root) {
  return [
    forbid(
      `${name}-feature-uses-index`,
      { path: `${root}/features/([^/]+)/` },
      {
        path: `${root}/features/`,
        pathNot: [`${root}/features/$1/`, `/features/[^/]+/index\\.ts$`],
      },
    ),
    forbid(
      `${name}-root-uses-index`,
      { path: root, pathNot: `${root}/features/` },
      { path: `${root}/features/`, pathNot: `/features/[^/]+/index\\.ts$` },
    ),
  ];
}

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid('no-unresolved-imports', {}, { couldNotResolve: true }),
    forbid(
      'production-imports-no-tooling',
      { path: '^(apps|packages)/', pathNot: TEST_FILES },
      { path: '^(dev|test|tools|bench)/' },
    ),
    forbid('packages-import-no-app', { path: '^packages/' }, { path: '^apps/' }),
    forbid('core-imports-no-package', { path: '^packages/core/' }, { path: '^packages/foods/' }),
    forbid(
      'packages-are-pure',
      { path: '^packages/', pathNot: TEST_FILES },
      { path: '^(node:|node_modules/(react|expo))' },
    ),
    forbid(
      'packages-use-no-node',
      { path: '^packages/', pathNot: TEST_FILES },
      { dependencyTypes: ['core'] },
    ),
    forbid('app-imports-no-server', { path: '^apps/mobile/' }, { path: '^apps/server/' }),
    forbid('server-imports-no-app', { path: '^apps/server/' }, { path: '^apps/mobile/' }),
    forbid(
      'only-entry-points-import-native',
      { path: APP, pathNot: `${APP}/native/` },
      { path: `${APP}/native/` },
    ),
    forbid(
      'routes-import-only-features',
      { path: `${APP}/app/` },
      { path: '^(apps|packages)/', pathNot: `${APP}/features/` },
    ),
    forbid(
      'shared-layers-import-no-feature',
      { path: `${APP}/(account|api|format|native|services|storage|sync|ui)/` },
      { path: `${APP}/(app|features)/` },
    ),
    ...isolateFeatures('app', APP),
    ...isolateFeatures('server', '^apps/server/src'),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps|dev)/[^/]+/(dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
