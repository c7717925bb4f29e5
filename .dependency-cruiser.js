const REACT_PACKAGES = 'node_modules/(react|react-native[^/]*|@react-n[^/]*)/';

function forbid(name, from, to) {
  return { name, severity: 'error', from, to };
}

/** The direction is components → hooks → store → domain. */
module.exports = {
  forbidden: [
    forbid('no-cycle', {}, { circular: true }),
    forbid(
      'domain-is-pure',
      { path: '^src/domain/' },
      { path: '^src/', pathNot: '^src/(domain|networking/generated|pageScripts/generated)/' },
    ),
    forbid(
      'store-below-ui',
      { path: '^src/(store|services|networking)/' },
      { path: '^src/(components|hooks|routes|theme|App)' },
    ),
    forbid(
      'services-below-store',
      { path: '^src/(services|networking)/' },
      { path: '^src/store/' },
    ),
    forbid(
      'store-uses-interfaces',
      { path: '^src/store/' },
      { path: '^src/networking/', pathNot: '/generated/' },
    ),
    forbid('hooks-below-components', { path: '^src/(hooks|theme)/' }, { path: '^src/components/' }),
    forbid(
      'common-below-screens',
      { path: '^src/components/common/' },
      { path: '^src/components/screens/' },
    ),
    forbid('logic-without-react', { path: '^src/(domain|store)/' }, { path: REACT_PACKAGES }),
    forbid(
      'ios-from-entry-point',
      { pathNot: '^(index\\.js|src/services/ios/|modules/)' },
      { path: '^(src/services/ios|modules)/' },
    ),
    forbid(
      'release-without-tooling',
      { path: '^(index\\.js|src/|modules/)' },
      { path: '^(dev|test|benchmarks|scripts)/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
