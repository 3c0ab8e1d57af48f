/** Prepares the dev database, then runs the API, the worker, Expo and the browser preview. */
import concurrently from 'concurrently';
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

const API_PORT = 8000;
const PHONE_PORT = 8081;
const PREVIEW_PORT = 8082;
const PYTHON_MODULE = 'poetry -C server run python -m';
const EXPO_ENVIRONMENT = { EXPO_NO_TELEMETRY: '1', EXPO_NO_DEPENDENCY_VALIDATION: '1' };

/** Returns the test logins. On failure the server has printed the cause, and this exits. */
function prepareDatabase(): string {
  if (!existsSync('server/.venv')) {
    console.error("The server's packages are not installed. Run: poetry -C server install");
    process.exit(1);
  }
  const { status, stdout } = spawnSync(`${PYTHON_MODULE} dev.serve --prepare-only`, {
    shell: true,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  if (status !== 0) process.exit(1);
  return stdout;
}

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((item) => item?.family === 'IPv4' && !item.internal)?.address ?? 'localhost'
  );
}

const testLogins = prepareDatabase();
console.log(`
Phone (Expo Go)  exp://${findLanAddress()}:${PHONE_PORT}
Browser preview  http://localhost:${PREVIEW_PORT}
API              http://localhost:${API_PORT}

${testLogins}`);

const { result } = concurrently(
  [
    {
      name: 'api',
      // A phone reaches the API over the local network.
      command: `${PYTHON_MODULE} dev.serve --host 0.0.0.0 --port ${API_PORT} --reload`,
    },
    { name: 'worker', command: `${PYTHON_MODULE} dev.worker` },
    {
      name: 'preview',
      command: `expo start dev/preview --web --offline --port ${PREVIEW_PORT}`,
      env: { ...EXPO_ENVIRONMENT, BROWSER: 'none' },
    },
    // Expo shows its QR code and key commands only when it owns the terminal.
    { name: 'phone', command: `expo start --port ${PHONE_PORT}`, env: EXPO_ENVIRONMENT, raw: true },
  ],
  { killOthersOn: ['failure', 'success'] },
);
result.catch(() => process.exit(1));
