import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';

const RESTART_DELAY_MS = 1_000;

/** A process group that is started again whenever it exits, as under a service manager. */
export class SupervisedProcess {
  startCount = 0;
  private child: ChildProcess | undefined;
  private restartTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly command: [string, ...string[]],
    private readonly logPath: string,
    private readonly options: SpawnOptions,
  ) {}

  start() {
    const [executable, ...commandArguments] = this.command;
    const logDescriptor = openSync(this.logPath, 'a');
    this.startCount += 1;
    this.child = spawn(executable, commandArguments, {
      ...this.options,
      detached: true,
      stdio: ['ignore', logDescriptor, logDescriptor],
    });
    closeSync(logDescriptor);
    this.child.once('exit', () => {
      this.child = undefined;
      this.restartTimer = setTimeout(() => this.start(), RESTART_DELAY_MS);
    });
  }

  /** Signals the whole group and waits for its leader to exit. */
  async kill(signal: NodeJS.Signals = 'SIGKILL') {
    if (!this.child?.pid) return;
    const exitPromise = once(this.child, 'exit');
    process.kill(-this.child.pid, signal);
    await exitPromise;
  }

  /** Unlike after `kill`, the process stays down until the next `start`. */
  async stop(signal?: NodeJS.Signals) {
    await this.kill(signal);
    clearTimeout(this.restartTimer);
  }

  countLogMatches(pattern: RegExp) {
    return readFileSync(this.logPath, 'utf8').match(new RegExp(pattern, 'g'))?.length ?? 0;
  }
}
