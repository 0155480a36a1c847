const path = require('node:path');
const {compilerOptions} = require('./tsconfig.json');

// tsconfig.json is the only list of path aliases.
const alias = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([pattern, [target]]) => [
    path.dirname(pattern),
    path.resolve(__dirname, path.dirname(target)),
  ]),
);

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // The worklets plugin must be last.
  plugins: [
    ['module-resolver', {alias, extensions: ['.ts', '.tsx', '.js']}],
    'react-native-worklets/plugin',
  ],
};
