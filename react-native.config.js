module.exports = {
  dependencies: {
    // react-native-nitro-sound depends on the slider and never imports it.
    '@react-native-community/slider': {
      platforms: { android: null, ios: null },
    },
  },
};
