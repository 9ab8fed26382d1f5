// The phone's own Babel set-up, except for libraries' files that Node can run as they are.
const vm = require('node:vm');
const { createTransformer } = require('babel-jest');

const babel = createTransformer({ configFile: require.resolve('../babel.config.js') });

function runsAsItIs(source, file) {
  // Flow's `call<Type>(value)` would pass for two comparisons, and Babel hoists `jest.mock`.
  if (
    !file.includes('node_modules') ||
    !/\.c?js$/.test(file) ||
    /@(no)?flow|jest\.mock/.test(source)
  ) {
    return false;
  }
  try {
    return Boolean(vm.compileFunction(source));
  } catch {
    return false;
  }
}

module.exports = {
  ...babel,
  process: (source, file, options) =>
    runsAsItIs(source, file) ? { code: source } : babel.process(source, file, options),
};
