// Reads the native components' prop types once for all test files, and again after an install.
const { execFileSync } = require('node:child_process');
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const inRepository = file => path.join(__dirname, '../../..', file);
const SOURCES = ['scripts/native/propTypes.js', 'scripts/native/flowTypes.js', 'package-lock.json'];

module.exports = (_globalConfig, { cacheDirectory }) => {
  const sources = SOURCES.map(source => fs.readFileSync(inRepository(source))).join();
  const file = path.join(
    cacheDirectory,
    `props-${createHash('sha256').update(sources).digest('hex')}`,
  );
  if (!fs.existsSync(file)) execFileSync(process.execPath, [inRepository(SOURCES[0]), file]);
  process.env.NATIVE_PROP_TYPES = file;
};
