const MARKED = /node_modules[\\/]marked[\\/]/;

/**
 * marked builds its rules by joining the sources of smaller expressions. The preset rewrites named groups and the
 * `u` flag, after which the joined rules mean something else. Hermes has both, so these are kept as they were written.
 */
const keepMarkedRules = ({ types: t }) => ({
  visitor: {
    RegExpLiteral(path, { filename = '' }) {
      const { pattern, flags } = path.node;
      const rewritten = flags.includes('u') || /\(\?<\w/.test(pattern);
      if (!rewritten || !MARKED.test(filename)) return;
      path.replaceWith(
        t.newExpression(t.identifier('RegExp'), [
          t.stringLiteral(pattern),
          t.stringLiteral(flags),
        ]),
      );
    },
  },
});

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    keepMarkedRules,
    // zod re-exports its namespaces with a syntax that the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  // Metro handles `import()` itself, and Jest does not.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
