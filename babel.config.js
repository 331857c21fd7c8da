const KEPT = 'kept as written';

/**
 * The preset rewrites named groups and the `u` flag, both of which Hermes has. What it writes is slower, and means
 * something else once sources are joined, as marked joins them. So such a literal passes the preset as a call.
 */
const keepRegExps = ({ types: t }) => ({
  visitor: {
    RegExpLiteral(path) {
      const { pattern, flags } = path.node;
      if (!flags.includes('u') && !/\(\?<\w/.test(pattern)) return;
      const parts = [pattern, flags, KEPT].map(part => t.stringLiteral(part));
      path.replaceWith(t.newExpression(t.identifier('RegExp'), parts));
      this.hasKept = true;
    },
  },
  post(file) {
    if (!this.hasKept) return;
    file.path.traverse({
      NewExpression(path) {
        const [pattern, flags, mark] = path.node.arguments.map(
          ({ value }) => value,
        );
        if (mark === KEPT) path.replaceWith(t.regExpLiteral(pattern, flags));
      },
    });
  },
});

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    keepRegExps,
    // zod re-exports its namespaces with a syntax that the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  // Metro handles `import()` itself, and Jest does not.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
