import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';

const nodori = (...args) =>
  spawnSync(process.execPath, ['bin/nodori.mjs', ...args], { encoding: 'utf8', timeout: 30_000 });

test('nodori serves the app on loopback, prints its address, and refuses a port in use', async () => {
  const server = spawn(process.execPath, ['bin/nodori.mjs', '--port', '0']);
  try {
    const [address, port] = String(await once(server.stdout, 'data')).match(/http:\/\/127\.0\.0\.1:(\d+)\//);
    expect(await (await fetch(`${address}heap`)).text()).toContain('<title>Nodori</title>');
    const engine = await fetch(`${address}canvaskit.wasm`, { method: 'HEAD' });
    expect(engine.headers.get('content-type')).toBe('application/wasm');
    expect(nodori('--port', port)).toMatchObject({ status: 1, stderr: expect.stringContaining('in use') });
  } finally {
    server.kill();
  }
});

test.each([
  [['--port', 'eighty'], 'is not a port'],
  [['--port', '70000'], 'is not a port'],
  [['--colour'], 'Usage: nodori'],
])('nodori %j fails with a clear message', (args, message) => {
  expect(nodori(...args)).toMatchObject({ status: 1, stderr: expect.stringContaining(message) });
});
