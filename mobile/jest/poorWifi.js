// The way from one phone to the server, on which a test decides what gets through.
import { once } from 'node:events';
import http from 'node:http';

/**
 * `fate(request)` says `passes`, `lost` before the server, `unanswered` after it has done the
 * work, `fails` as the server's own error would, or `portal` for a Wi-Fi sign-in page.
 */
export async function startPoorWifi(serverUrl) {
  const wifi = { fate: () => 'passes', delivered: [] };
  const relay = http.createServer((request, response) => {
    const { method, url, headers } = request;
    const fate = wifi.fate(request);
    if (fate === 'lost') return response.destroy();
    if (fate === 'fails') return response.writeHead(500).end('{"code":"server_error"}');
    if (fate === 'portal') {
      return response.writeHead(200, { 'Content-Type': 'text/html' }).end('<p>');
    }
    wifi.delivered.push(`${method} ${url}`);
    const onward = http.request(serverUrl + url, { method, headers, agent: false }, answer => {
      if (fate === 'unanswered') return answer.resume().on('end', () => response.destroy());
      answer.pipe(response.writeHead(answer.statusCode, answer.headers));
    });
    request.pipe(onward);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(wifi, {
    url: `http://127.0.0.1:${relay.address().port}`,
    stop: () => relay.close().closeAllConnections(),
  });
}
