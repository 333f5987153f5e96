import {existsSync} from 'node:fs';

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install --retries 1 -r server/requirements-dev.txt';

if (!existsSync('server/.venv/bin/uvicorn')) {
  console.error(`The server's packages are not in server/.venv. Run: ${INSTALL_COMMAND}`);
  process.exit(1);
}
