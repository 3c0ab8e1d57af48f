import { existsSync } from 'node:fs';
import path from 'node:path';

/** Apart from the ports of `npm run dev`, so that both can run at once. */
export const API_PORT = Number(process.env.TEST_PORT ?? 8100);
export const PREVIEW_PORT = API_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns undefined when none is installed, and Playwright then looks for its own download. */
export function findChromium(): string | undefined {
  const candidatePaths = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_COMMANDS.map((command) => path.join(directory, command)));
  return process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
}
