import { execFile, type ExecFileOptions } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { promisify } from 'node:util';

export const LOOPBACK_HOST = '127.0.0.1';

/** Resolves to the standard output, and rejects on a non-zero exit code. */
export async function runCommand(
  [executable, ...commandArguments]: [string, ...string[]],
  options: ExecFileOptions = {},
) {
  const { stdout } = await promisify(execFile)(executable, commandArguments, options);
  return stdout.toString().trim();
}

/** Rejects when `port` is in use. Without `port`, resolves to any free one. */
export async function findFreePort(port = 0) {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}
