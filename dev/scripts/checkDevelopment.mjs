// Smoke test of `npm run dev`: it starts, accepts a test login, and stops completely on Ctrl-C.
import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import {createInterface} from 'node:readline';

import getPort from 'get-port';

const START_TIMEOUT_MS = 180_000;
const STOP_TIMEOUT_MS = 30_000;

const ports = {
  SERVER_PORT: await getPort(),
  METRO_PORT: await getPort(),
  PREVIEW_PORT: await getPort(),
  INBOX_PORT: await getPort(),
  SMTP_PORT: await getPort(),
};
const serviceUrls = [
  `http://127.0.0.1:${ports.SERVER_PORT}/health`,
  `http://127.0.0.1:${ports.METRO_PORT}/status`,
  `http://127.0.0.1:${ports.PREVIEW_PORT}/main.jsx`,
  `http://127.0.0.1:${ports.INBOX_PORT}/api/email`,
];

function waitUntilReady(child) {
  return new Promise((resolve, reject) => {
    createInterface({input: child.stdout}).on('line', line => {
      console.log(line);
      if (line.startsWith('Lapel is ready')) {
        resolve();
      }
    });
    child.on('close', exitCode => reject(new Error(`npm run dev exited with ${exitCode}`)));
    setTimeout(reject, START_TIMEOUT_MS, new Error('npm run dev timed out')).unref();
  });
}

async function checkServices() {
  for (const url of serviceUrls) {
    assert.equal((await fetch(url)).status, 200, `GET ${url} failed`);
  }
  const [{email, password}] = JSON.parse(readFileSync('dev/accounts.json', 'utf8'));
  const response = await fetch(`http://127.0.0.1:${ports.SERVER_PORT}/auth/login`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({email, password}),
  });
  assert.equal(response.status, 200, `The login of ${email} failed`);
}

const development = spawn('npm', ['run', 'dev'], {
  env: {...process.env, ...ports},
  stdio: ['ignore', 'pipe', 'inherit'],
  detached: true,
});
try {
  await waitUntilReady(development);
  await checkServices();
} finally {
  if (development.exitCode === null) {
    // A terminal sends Ctrl-C to the whole process group.
    process.kill(-development.pid, 'SIGINT');
    await once(development, 'close', {signal: AbortSignal.timeout(STOP_TIMEOUT_MS)});
  }
}

for (const url of serviceUrls) {
  await assert.rejects(fetch(url), `${url} still responds after Ctrl-C`);
}
console.log('npm run dev started and stopped.');
