import { expect } from '@playwright/test';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runCommand } from './commands';
import { SupervisedProcess } from './SupervisedProcess';

/** PostgreSQL refuses to run as root, so a root user runs it as `nobody`. */
const OWNER = process.getuid?.() === 0 ? { uid: 65_534, gid: 65_534 } : undefined;
/** Only names the socket file. It is explicit so that an inherited PGPORT has no effect. */
const PORT = '5432';

/** Debian keeps the server's executables out of PATH. */
function findExecutable(name: string) {
  return path.join(execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim(), name);
}

/** A temporary cluster that listens only on a Unix socket in its own directory. */
export class PostgresCluster {
  private readonly directory = mkdtempSync(path.join(tmpdir(), 'cropkin-postgres-'));
  private readonly serverOptions = { ...OWNER, cwd: this.directory };
  readonly url = `postgresql://cropkin@/postgres?host=${this.directory}&port=${PORT}`;
  private readonly server;

  constructor(logPath: string) {
    this.server = new SupervisedProcess(
      [
        findExecutable('postgres'),
        '-D',
        this.directory,
        '-k',
        this.directory,
        '-p',
        PORT,
        '-h',
        '',
      ],
      logPath,
      this.serverOptions,
    );
  }

  async initialize() {
    if (OWNER) chownSync(this.directory, OWNER.uid, OWNER.gid);
    const options = [
      '--username=cropkin',
      '--auth=trust',
      '--encoding=UTF8',
      '--no-locale',
      '--no-sync',
    ];
    await runCommand([findExecutable('initdb'), ...options, this.directory], this.serverOptions);
    await this.start();
  }

  async start() {
    this.server.start();
    await expect(() => this.runQuery('SELECT 1')).toPass();
  }

  /** An immediate shutdown writes no checkpoint, so the next start is a crash recovery. */
  stop() {
    return this.server.stop('SIGQUIT');
  }

  async dispose() {
    await this.stop();
    rmSync(this.directory, { recursive: true, force: true });
  }

  runQuery(sql: string) {
    return runCommand([findExecutable('psql'), '-XAt', '--command', sql, this.url]);
  }

  async countRows(fromClause: string) {
    return Number(await this.runQuery(`SELECT count(*) FROM ${fromClause}`));
  }

  /** Resolves to the function that releases the lock. */
  async lockTable(tableName: string) {
    const client = spawn(findExecutable('psql'), ['-Xq', this.url]);
    client.stdin.write(`BEGIN; LOCK TABLE ${tableName}; SELECT 1;\n`);
    await once(client.stdout, 'data');
    return () => client.stdin.end();
  }

  writeDump(dumpPath: string) {
    return runCommand([findExecutable('pg_dump'), '--format=custom', '--file', dumpPath, this.url]);
  }

  restoreDump(dumpPath: string) {
    const options = ['--no-owner', '--single-transaction', '--dbname', this.url];
    return runCommand([findExecutable('pg_restore'), ...options, dumpPath]);
  }
}
