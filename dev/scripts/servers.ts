import type { ChildProcess } from 'node:child_process';
import { resolve } from 'node:path';

import {
  findPython,
  REPOSITORY_DIRECTORY,
  runProcess,
  startProcess,
  stopProcess,
  waitForUrl,
} from './processes';

export interface ServerOptions {
  /** Names the database (nawe_<name>), the Redis key prefix and the directory .runtime/<name>. */
  name: string;
  apiHost?: string;
  apiPort: number;
  inboxPort: number;
  mailPort: number;
  /** Server settings that override the development defaults. */
  env?: Record<string, string>;
  logPath?: string;
}

/** The API, the worker and the stand-ins of one development instance. */
export class Servers {
  readonly apiUrl: string;
  readonly inboxUrl: string;
  readonly directory: string;
  private readonly python = findPython();
  private readonly children = new Map<'api' | 'worker' | 'stand-ins', ChildProcess>();

  constructor(readonly options: ServerOptions) {
    this.apiUrl = `http://localhost:${options.apiPort}`;
    this.inboxUrl = `http://localhost:${options.inboxPort}`;
    this.directory = resolve(REPOSITORY_DIRECTORY, '.runtime', options.name);
  }

  async start(): Promise<void> {
    await this.runCommand('prepare');
    this.startWorker();
    const standIns = this.startCommand('stand-ins');
    this.children.set('stand-ins', standIns);
    await Promise.all([this.startApi(), waitForUrl(`${this.inboxUrl}/messages`, standIns)]);
  }

  async startApi(): Promise<void> {
    const api = this.startCommand('api', '--host', this.options.apiHost ?? '127.0.0.1');
    this.children.set('api', api);
    await waitForUrl(`${this.apiUrl}/health`, api);
  }

  startWorker(): void {
    this.children.set('worker', this.startCommand('nawe', 'worker'));
  }

  /** Stops one process, or all of them. */
  async stop(processName?: 'api' | 'worker'): Promise<void> {
    const selected = [...this.children].filter(([name]) => processName === undefined || name === processName);
    await Promise.all(selected.map(([, child]) => stopProcess(child)));
  }

  /** Runs a command of `python -m nawe_dev`, such as `delete` or `nawe staff list`. */
  runCommand(...command: string[]): Promise<void> {
    return runProcess(this.python, this.createArguments(command), { env: this.createEnvironment() });
  }

  private startCommand(...command: string[]): ChildProcess {
    const options = { env: this.createEnvironment(), logPath: this.options.logPath };
    return startProcess(this.python, this.createArguments(command), options);
  }

  private createArguments(command: string[]): string[] {
    const { name, apiPort, inboxPort, mailPort } = this.options;
    const ports = [`--api-port=${apiPort}`, `--inbox-port=${inboxPort}`, `--mail-port=${mailPort}`];
    return ['-m', 'nawe_dev', `--name=${name}`, ...ports, ...command];
  }

  private createEnvironment(): NodeJS.ProcessEnv {
    return { ...process.env, ...this.options.env, PYTHONPATH: resolve(REPOSITORY_DIRECTORY, 'dev') };
  }
}
