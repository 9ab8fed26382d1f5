import { gunzipSync } from 'node:zlib';
import { refusalOf } from '../server/__tests__/support/expectations.js';
import { serverForThisFile } from '../server/__tests__/support/testServer.js';

const server = serverForThisFile();

const download = (path, encoding) =>
  server
    .client()
    .http.get(path, {
      headers: { 'Accept-Encoding': encoding },
      responseType: 'arraybuffer',
      decompress: false,
    });

test('the app’s script comes compressed only to those who ask, and may be kept', async () => {
  const [script] = /\/app\/assets\/[^"]+\.js/.exec(await server.client().get('/app/'));
  const [packed, plain] = [await download(script, 'gzip, br'), await download(script, 'identity')];

  expect(gunzipSync(packed.data).equals(plain.data)).toBe(true);
  expect(packed.headers['content-encoding']).toBe('gzip');
  expect(plain.headers['content-encoding']).toBeUndefined();
  for (const { headers } of [packed, plain]) {
    expect(headers['content-type']).toMatch('javascript');
    expect(headers['cache-control']).toMatch('immutable');
    expect(headers.vary).toMatch('Accept-Encoding');
  }
});

test('a missing asset is not answered with the page', async () => {
  expect(await refusalOf(server.client().get('/app/assets/gone.js'))).toMatchObject({
    status: 404,
  });
});
