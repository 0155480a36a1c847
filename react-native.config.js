module.exports = {
  dependencies: {
    // gifted-charts imports this old-architecture module but renders it only for gradient bars.
    'react-native-linear-gradient': {platforms: {android: null, ios: null}},
  },
};
