jest.mock('@dr.pogodin/react-native-fs', () => {
  const { readdirSync, rmSync } = require('node:fs');
  const folder = `${require('node:os').tmpdir()}/afib-phone-${process.pid}`;
  return {
    TemporaryDirectoryPath: `${folder}/`,
    readDir: async path => readdirSync(path).map(name => ({ name, path: `${path}/${name}` })),
    unlink: jest.fn(async path => rmSync(path, { recursive: true })),
  };
});
