// The app's Metro configuration, for making both bundles in one process.
module.exports = {
  ...require('../../mobile/metro.config.js'),
  maxWorkers: 1,
  transformerPath: require.resolve('./sharedTransformer.cjs'),
};
