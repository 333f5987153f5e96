// Prepares the database, then runs the server, Metro, the browser preview and the mail inbox.
import {spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import {connect} from 'node:net';
import {createInterface} from 'node:readline';
import {setTimeout as delay} from 'node:timers/promises';

const HOST = '127.0.0.1';
const PYTHON_PATH = '.venv/bin/python';
const POLL_INTERVAL_MS = 200;

const {
  SERVER_HOST = HOST,
  SERVER_PORT = 8000,
  METRO_PORT = 8081,
  PREVIEW_PORT = 5173,
  INBOX_PORT = 1080,
  SMTP_PORT = 1025,
} = process.env;
const PORTS = {SERVER_PORT, METRO_PORT, PREVIEW_PORT, INBOX_PORT, SMTP_PORT};
const SERVER_URL = `http://localhost:${SERVER_PORT}`;
const INBOX_URL = `http://localhost:${INBOX_PORT}`;

const ENVIRONMENT = {
  PUBLIC_URL: SERVER_URL,
  SMTP_URL: `smtp://${HOST}:${SMTP_PORT}`,
  VITE_SERVER_URL: SERVER_URL,
  VITE_INBOX_URL: INBOX_URL,
  ...process.env,
};

const SERVICES = [
  {
    name: 'server',
    command: `${PYTHON_PATH} -m dev.main --reload --host ${SERVER_HOST} --port ${SERVER_PORT}`,
    cwd: 'server',
  },
  {name: 'metro', command: `react-native start --no-interactive --port ${METRO_PORT}`},
  {
    name: 'preview',
    command: `vite --config dev/preview/vite.config.mjs --host ${HOST} --port ${PREVIEW_PORT}`,
  },
  {
    name: 'inbox',
    command: `maildev --ip ${HOST} --smtp ${SMTP_PORT} --web-ip ${HOST} --web ${INBOX_PORT}`,
  },
];

const shutdown = new AbortController();

async function isListening(port) {
  const socket = connect(port, HOST);
  const [connection] = await Promise.allSettled([once(socket, 'connect')]);
  socket.destroy();
  return connection.status === 'fulfilled';
}

async function exitIfPortIsBusy() {
  for (const [variableName, port] of Object.entries(PORTS)) {
    if (await isListening(port)) {
      console.error(
        `Port ${port} is in use. Stop the process that uses it, or set ${variableName}.`,
      );
      process.exit(1);
    }
  }
}

function runPythonModule(moduleName) {
  const options = {cwd: 'server', env: ENVIRONMENT, stdio: 'inherit'};
  if (spawnSync(PYTHON_PATH, ['-m', moduleName], options).status !== 0) {
    process.exit(1);
  }
}

function startService({name, command, cwd}) {
  const [executable, ...commandArguments] = command.split(' ');
  const child = spawn(executable, commandArguments, {cwd, env: ENVIRONMENT});
  for (const input of [child.stdout, child.stderr]) {
    createInterface({input}).on('line', line => line.trim() && console.log(`[${name}] ${line}`));
  }
  shutdown.signal.addEventListener('abort', () => child.kill());
  child.on('close', (exitCode, signal) => {
    if (!shutdown.signal.aborted) {
      console.error(`[${name}] exited with ${signal ?? exitCode}. Stopping the other services.`);
      process.exitCode = 1;
      shutdown.abort();
    }
  });
}

async function isReady() {
  const health = await fetch(`${SERVER_URL}/health`, {signal: shutdown.signal}).catch(() => null);
  const portStates = await Promise.all([METRO_PORT, PREVIEW_PORT, INBOX_PORT].map(isListening));
  return health?.ok && portStates.every(Boolean);
}

function printSummary() {
  const loginLines = JSON.parse(readFileSync('dev/accounts.json', 'utf8')).map(
    ({email, password, description}) => `  ${email.padEnd(20)}${password.padEnd(20)}${description}`,
  );
  console.log(`
  Preview     http://localhost:${PREVIEW_PORT}
  Server      ${SERVER_URL}
  Mail inbox  ${INBOX_URL}
  Metro       http://localhost:${METRO_PORT}

${loginLines.join('\n')}

Lapel is ready. Press Ctrl-C to stop.
`);
}

await exitIfPortIsBusy();
console.log('Preparing the database…');
runPythonModule('dev.prepare_database');
runPythonModule('dev.seed');

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => shutdown.abort());
}
SERVICES.forEach(startService);

while (!shutdown.signal.aborted) {
  if (await isReady()) {
    printSummary();
    break;
  }
  await delay(POLL_INTERVAL_MS);
}
