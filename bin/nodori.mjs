#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import sirv from 'sirv';

const HOST = '127.0.0.1';
const DEFAULT_PORT = '4610';
const USAGE = `Usage: nodori [--port N]

Serves Nodori to this computer only. The default port is ${DEFAULT_PORT}; 0 picks a free one.
The browser keeps what you save separately for each port.`;

function fail(message) {
  console.error(`nodori: ${message}`);
  process.exit(1);
}

function readOptions() {
  try {
    return parseArgs({
      options: { port: { type: 'string', default: DEFAULT_PORT }, help: { type: 'boolean', short: 'h' } },
    }).values;
  } catch (error) {
    return fail(`${error.message}\n\n${USAGE}`);
  }
}

function serve(port) {
  if (!/^\d+$/.test(port) || Number(port) > 65535)
    fail(`"${port}" is not a port. Use a number from 0 to 65535.`);
  const site = fileURLToPath(new URL('../dist/web', import.meta.url));
  if (!existsSync(site)) fail('The web build is missing. Run "npm run build:web" first.');

  const server = createServer(sirv(site, { single: true, etag: true, maxAge: 0 }));
  server.on('error', (error) =>
    fail(error.code === 'EADDRINUSE' ? `Port ${port} is in use. Pick another with --port.` : error.message),
  );
  server.listen(Number(port), HOST, () =>
    console.log(`Nodori is running at http://${HOST}:${server.address().port}/`),
  );
}

const { port, help } = readOptions();
if (help) console.log(USAGE);
else serve(port);
