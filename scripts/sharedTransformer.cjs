// Metro's own transformer, run once for a file that comes out the same on both phones.
const metro = require('metro-transform-worker');

const results = new Map();

exports.getCacheKey = metro.getCacheKey;

exports.transform = (config, root, file, source, options) => {
  // Only a picture's variant and the inlining of `Platform` depend on the platform.
  const differs = options.type === 'asset' || /\bPlatform\b/.test(source);
  const key = `${file} ${options.type} ${differs ? options.platform : ''}`;
  if (!results.has(key)) results.set(key, metro.transform(config, root, file, source, options));
  return results.get(key);
};
