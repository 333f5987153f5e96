import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {setTimeout as delay} from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Starts `command` and collects its standard output and standard error. */
export function startProcess(command, commandArguments, spawnOptions) {
  const child = spawn(command, commandArguments, spawnOptions);
  const exit = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => {
      output += chunk;
    });
  }

  return {
    getOutput: () => output,

    /** Resolves with the first truthy result of `getResult`, or rejects if the process exits. */
    async waitUntil(getResult) {
      while (child.exitCode === null && child.signalCode === null) {
        const result = await getResult();
        if (result) {
          return result;
        }
        await delay(POLL_INTERVAL_MS);
      }
      throw new Error(`${child.spawnargs.join(' ')} exited:\n${output}`);
    },

    async closeInput() {
      child.stdin.end();
      await exit;
    },

    async terminate() {
      child.kill();
      await exit;
    },
  };
}

export async function isResponding(url) {
  const response = await fetch(url).catch(() => null);
  return response?.ok;
}
