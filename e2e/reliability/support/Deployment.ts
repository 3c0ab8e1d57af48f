import { expect } from '@playwright/test';
import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  renameSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findFreePort, LOOPBACK_HOST, runCommand } from './commands';
import { PostgresCluster } from './PostgresCluster';
import { SupervisedProcess } from './SupervisedProcess';
import { API_PORT, API_URL } from '../../support/environment';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../../server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const CELERY_ARGUMENTS = ['celery', '--app=cropkin.worker'];

/** The production entries, on a PostgreSQL cluster, a Redis and a media directory of their own. */
export class Deployment {
  private readonly directory = mkdtempSync(path.join(tmpdir(), 'cropkin-deployment-'));
  private readonly volumeDirectory = path.join(this.directory, 'volume');
  /** A symbolic link to `volumeDirectory`. */
  readonly mediaDirectory = path.join(this.directory, 'media');
  private readonly pythonOptions;
  readonly database;
  readonly broker;
  readonly api;
  readonly worker;
  readonly scheduler;

  private constructor(logDirectory: string, brokerPort: number) {
    const getLogPath = (name: string) => path.join(logDirectory, `${name}.log`);
    this.database = new PostgresCluster(getLogPath('database'));
    this.broker = new SupervisedProcess(
      ['redis-server', '--bind', LOOPBACK_HOST, '--port', String(brokerPort), '--save', ''],
      getLogPath('broker'),
      { cwd: this.directory },
    );
    this.pythonOptions = {
      cwd: SERVER_DIRECTORY,
      env: {
        ...process.env,
        DATABASE_URL: this.database.url,
        CELERY_BROKER_URL: `redis://${LOOPBACK_HOST}:${brokerPort}`,
        MEDIA_DIRECTORY: this.mediaDirectory,
        WEATHER_API_URL: '',
        // Required settings. These tests send no mail.
        CONTACT_EMAIL: 'contact@example.com',
        MAIL_FROM: 'cropkin@example.com',
        SMTP_HOST: LOOPBACK_HOST,
      },
    };
    const createProcess = (name: string, moduleArguments: string[]) =>
      new SupervisedProcess(
        [PYTHON_PATH, '-m', ...moduleArguments],
        getLogPath(name),
        this.pythonOptions,
      );
    this.api = createProcess('api', ['uvicorn', 'cropkin.main:app', `--port=${API_PORT}`]);
    this.worker = createProcess('worker', [
      ...CELERY_ARGUMENTS,
      'worker',
      '--concurrency=2',
      '--loglevel=INFO',
    ]);
    this.scheduler = createProcess('scheduler', [
      ...CELERY_ARGUMENTS,
      'beat',
      `--schedule=${this.directory}/schedule`,
      '--loglevel=INFO',
    ]);
  }

  static async create(logDirectory: string) {
    mkdirSync(logDirectory, { recursive: true });
    return new Deployment(logDirectory, await findFreePort());
  }

  /** With `backupDirectory`, follows the restore procedure of docs/deployment.md. */
  async start(backupDirectory?: string) {
    await findFreePort(API_PORT);
    this.broker.start();
    await this.database.initialize();
    mkdirSync(this.volumeDirectory);
    this.setMediaWritable(true);
    if (backupDirectory) {
      await this.database.restoreDump(path.join(backupDirectory, 'database.dump'));
      cpSync(path.join(backupDirectory, 'media'), this.volumeDirectory, { recursive: true });
    }
    await this.runModule(['alembic', 'upgrade', 'head']);
    if (backupDirectory) await this.runModule(['cropkin.cli', 'finish-restore']);

    for (const service of [this.api, this.worker, this.scheduler]) service.start();
    await this.waitUntilHealthy();
  }

  async dispose() {
    for (const service of [this.api, this.worker, this.scheduler, this.broker])
      await service.stop();
    await this.database.dispose();
    rmSync(this.directory, { recursive: true, force: true });
  }

  waitUntilHealthy() {
    return expect(async () => expect((await fetch(`${API_URL}/health`)).status).toBe(200)).toPass();
  }

  async writeBackup(backupDirectory: string) {
    mkdirSync(backupDirectory, { recursive: true });
    await this.database.writeDump(path.join(backupDirectory, 'database.dump'));
    cpSync(this.volumeDirectory, path.join(backupDirectory, 'media'), { recursive: true });
  }

  /** Root ignores permissions, so the link is atomically pointed at a regular file instead. */
  setMediaWritable(isWritable: boolean) {
    const filePath = path.join(this.directory, 'regular-file');
    const newLinkPath = `${this.mediaDirectory}.new`;
    writeFileSync(filePath, '');
    symlinkSync(isWritable ? this.volumeDirectory : filePath, newLinkPath);
    renameSync(newLinkPath, this.mediaDirectory);
  }

  publishJob(jobName: string) {
    return this.runModule([...CELERY_ARGUMENTS, 'call', jobName]);
  }

  getStartCounts() {
    const { api, worker, scheduler } = this;
    return { api: api.startCount, worker: worker.startCount, scheduler: scheduler.startCount };
  }

  private runModule(moduleArguments: string[]) {
    return runCommand([PYTHON_PATH, '-m', ...moduleArguments], this.pythonOptions);
  }
}
