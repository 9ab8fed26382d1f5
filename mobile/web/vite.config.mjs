// Builds the phone app's own source for the browser, through react-native-web.
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';
import { defineConfig, transformWithOxc } from 'vite';

const here = path => fileURLToPath(new URL(path, import.meta.url));
const extensions = ['.web.js', '.web.mjs', '.js', '.mjs', '.json'];

const jsxInJs = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: (code, id) =>
    /\/mobile\/src\/.*\.js$/.test(id)
      ? transformWithOxc(code, id, { lang: 'jsx', jsx: { runtime: 'automatic' } })
      : null,
};

// The server sends these as they are, rather than compressing for each visitor.
const compressedTwins = {
  name: 'compressed-twins',
  writeBundle({ dir }, bundle) {
    for (const name of Object.keys(bundle).filter(file => file.startsWith('assets/'))) {
      const file = `${dir}/${name}`;
      fs.writeFileSync(`${file}.gz`, gzipSync(fs.readFileSync(file), { level: 9 }));
    }
  },
};

export default defineConfig(({ mode }) => ({
  root: here('.'),
  base: '/app/',
  logLevel: mode === 'production' ? 'warn' : 'info',
  plugins: [jsxInJs, compressedTwins],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: {
    extensions,
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: /^rules\//, replacement: here('../../rules/') },
    ],
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes: { '.js': 'jsx' } } },
  build: {
    chunkSizeWarningLimit: 2500,
    rolldownOptions: {
      // Libraries' "use client" marks and optional native imports mean nothing here.
      onLog: (level, log, report) => log.id?.includes('node_modules') || report(level, log),
    },
  },
}));
