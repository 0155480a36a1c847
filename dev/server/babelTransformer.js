const transformer = require('@react-native/metro-babel-transformer');

const extendsBabelConfigPath = require.resolve('./babelOverrides.js');

module.exports = {
  ...transformer,
  transform: input =>
    transformer.transform({...input, options: {...input.options, extendsBabelConfigPath}}),
};
