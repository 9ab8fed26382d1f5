// A Redis of the test's own, and a stretch of network that it can cut. All on loopback.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import os from 'node:os';

async function listening(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server.address().port;
}

export async function startRedis() {
  const probe = net.createServer();
  const port = await listening(probe);
  await once(probe.close(), 'close');
  let child, exited;

  async function start() {
    child = spawn('redis-server', ['--bind', '127.0.0.1', '--port', port, '--save', ''], {
      cwd: os.tmpdir(),
    });
    exited = once(child, 'exit');
    let output = '';
    await new Promise((resolve, reject) => {
      child.stdout.on('data', text => /Ready to accept/.test((output += text)) && resolve());
      exited.then(() => reject(new Error(`Redis did not start: ${output}`)), reject);
    });
  }

  await start();
  return {
    url: `redis://127.0.0.1:${port}`,
    start,
    signal: name => child.kill(name),
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}

/** Its `url` leads to the same service as `target`, except between `cut` and `mend`. */
export async function startCable(target) {
  const { hostname, port } = new URL(target);
  const sockets = new Set();
  let isCut = false;
  const server = net.createServer(near => {
    if (isCut) return near.destroy();
    const far = net.connect(port, hostname);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.on('error', () => {}).on('close', () => sockets.delete(from) && to.destroy());
      from.setNoDelay().pipe(to);
    }
  });
  const url = Object.assign(new URL(target), { port: await listening(server) }).href;
  function cut() {
    isCut = true;
    sockets.forEach(socket => socket.destroy());
  }
  return {
    url,
    cut,
    mend: () => (isCut = false),
    close() {
      cut();
      server.close();
    },
  };
}
