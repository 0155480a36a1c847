// gifted-charts loads linear-gradient, whose modules call requireNativeComponent on import.
// react-native-web has no such function, so those modules must load on first use only.
module.exports = {
  overrides: [
    {
      test: /react-native-linear-gradient/,
      presets: [['module:@react-native/babel-preset', {lazyImportExportTransform: () => true}]],
    },
  ],
};
