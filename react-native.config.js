// Each platform links one of the two image resizers.
module.exports = {
  dependencies: {
    // Its podspec requires RCT-Folly, which the prebuilt React Native does not provide.
    '@bam.tech/react-native-image-resizer': { platforms: { ios: null } },
    // Its Android decoder ignores the EXIF orientation.
    'react-native-nitro-image': { platforms: { android: null } },
  },
};
