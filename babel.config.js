module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod re-exports its namespaces with a syntax that the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
