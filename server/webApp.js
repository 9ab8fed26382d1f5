// Serves the built browser app.
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import express from 'express';

const root = fileURLToPath(new URL('../mobile/web/dist/', import.meta.url));

// The build leaves a compressed twin beside each asset.
function preferCompressed(request, _response, next) {
  if (request.acceptsEncodings('gzip')) request.url = `${request.path}.gz`;
  next();
}

function setHeaders(response, file) {
  response.vary('Accept-Encoding').set('Cache-Control', 'public, max-age=31536000, immutable');
  const { name, ext } = path.parse(file);
  if (ext === '.gz') response.type(path.extname(name)).set('Content-Encoding', 'gzip');
}

const assets = express.static(`${root}assets`, { fallthrough: false, setHeaders });

export const webApp = express
  .Router()
  .use('/assets', preferCompressed, assets)
  .use(express.static(root, { index: false, redirect: false }))
  .get('/{*screen}', (_request, response) => response.sendFile('index.html', { root }));
