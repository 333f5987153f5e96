// Each Playwright worker has its own database, SMTP inbox, server and reverse proxy.
import {execFileSync} from 'node:child_process';
import {cp, mkdir, rm} from 'node:fs/promises';
import {join} from 'node:path';

import {test as baseTest} from '@playwright/test';
import getPort from 'get-port';
import {preview} from 'vite';

import {PREVIEW_CONFIG} from './buildPreview';
import {connectDatabase, createSnapshot} from './database';
import {isResponding, startProcess} from './processes';

export const SECRET_KEY = 'Vt7cQ2xLm9RbK4wZs6HdN3yPg8JfA5uE';

const HOST = '127.0.0.1';
const PYTHON_PATH = '.venv/bin/python';
const ENTRY_ARGUMENTS = {development: ['-m', 'dev.main'], production: ['-m', 'lapel', 'serve']};

export const test = baseTest.extend({
  serverEntry: ['development', {scope: 'worker', option: true}],
  isSeeded: [false, {scope: 'worker', option: true}],
  databaseUrl: [provideDatabaseUrl, {scope: 'worker'}],
  mailServer: [provideMailServer, {scope: 'worker'}],
  serverEnvironment: [provideServerEnvironment, {scope: 'worker'}],
  storage: [provideStorage, {scope: 'worker'}],
  server: [provideServer, {scope: 'worker'}],
});

async function provideDatabaseUrl({}, provide) {
  const owner = startProcess(PYTHON_PATH, ['-m', 'dev.temporary_database'], {cwd: 'server'});
  await provide(await owner.waitUntil(() => owner.getOutput().match(/^postgres\S+/m)?.[0]));
  await owner.closeInput();
}

async function provideMailServer({}, provide) {
  const [smtpPort, webPort] = [await getPort(), await getPort()];
  const options = ['--ip', HOST, '--smtp', smtpPort, '--web-ip', HOST, '--web', webPort];
  const maildev = startProcess('node_modules/.bin/maildev', options);
  const inboxUrl = `http://${HOST}:${webPort}/api/email`;
  await maildev.waitUntil(() => isResponding(inboxUrl));
  await provide({smtpUrl: `smtp://${HOST}:${smtpPort}`, inboxUrl});
  await maildev.terminate();
}

async function provideServerEnvironment({databaseUrl, mailServer}, provide, workerInfo) {
  await provide({
    ...process.env,
    DATABASE_URL: databaseUrl,
    SECRET_KEY,
    PUBLIC_URL: `http://${HOST}:${await getPort()}`,
    SMTP_URL: mailServer.smtpUrl,
    MAIL_FROM: 'Lapel <lapel@example.org>',
    APP_STORE_URL: 'https://example.org/app-store',
    PLAY_STORE_URL: 'https://example.org/google-play',
    UPLOAD_DIRECTORY: join(workerInfo.project.outputDir, `uploads-${workerInfo.workerIndex}`),
  });
}

async function provideStorage({serverEnvironment: env, isSeeded}, provide) {
  await mkdir(env.UPLOAD_DIRECTORY, {recursive: true});
  if (isSeeded) {
    execFileSync(PYTHON_PATH, ['-m', 'dev.seed'], {cwd: 'server', env});
  }
  const db = await connectDatabase(env.DATABASE_URL);
  const restoreTables = await createSnapshot(db);
  const snapshotDirectory = `${env.UPLOAD_DIRECTORY}-snapshot`;
  await cp(env.UPLOAD_DIRECTORY, snapshotDirectory, {recursive: true});

  async function restoreSnapshot() {
    await restoreTables();
    await rm(env.UPLOAD_DIRECTORY, {recursive: true, force: true});
    await cp(snapshotDirectory, env.UPLOAD_DIRECTORY, {recursive: true});
  }

  await provide({db, restoreSnapshot});
  await db.close();
}

async function provideServer({serverEnvironment: env, serverEntry, storage}, provide) {
  const port = await getPort();
  const target = `http://${HOST}:${port}`;
  // The production entry has no CORS, so the preview and the API share the proxy's origin.
  const proxy = await preview({
    ...PREVIEW_CONFIG,
    preview: {
      host: HOST,
      port: Number(new URL(env.PUBLIC_URL).port),
      strictPort: true,
      proxy: {[`^(?!${PREVIEW_CONFIG.base})`]: {target, ws: true}},
    },
  });
  const serverArguments = [...ENTRY_ARGUMENTS[serverEntry], '--port', port];
  const server = startProcess(PYTHON_PATH, serverArguments, {cwd: 'server', env});
  await server.waitUntil(() => isResponding(`${target}/health`));

  await provide({
    url: env.PUBLIC_URL,
    storage,
    getLog: server.getOutput,
    /** Runs `python -m lapel` with the server's settings, and returns its standard output. */
    runCommand: (commandArguments, input) =>
      execFileSync(PYTHON_PATH, ['-m', 'lapel', ...commandArguments], {
        cwd: 'server',
        env,
        input,
        encoding: 'utf8',
      }),
  });
  await proxy.close();
  await server.terminate();
}
