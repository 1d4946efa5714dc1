import type { VaultAdapters } from '../../adapters/vault';
import { decryptBytes, encryptBytes } from '../../crypto/aes-gcm';
import { decodeUtf8, encodeUtf8 } from '../../crypto/bytes';
import { Emitter } from '../../runtime/emitter';
import { logError } from '../../runtime/log-error';
import { Mutex } from '../../runtime/mutex';
import { readFile, recoverDirectory, writeFileAtomically } from './file-io';
import { JOB_SUBJECTS, type Job, type JobSubject } from './jobs';
import { parseVersioned, serializeVersioned } from './versioned-json';

function getJobName(subject: JobSubject, id: string): string {
  return `${subject}-${id}`;
}

/** Durable pending work, one encrypted file per job. It is readable while the vault is locked. */
export class JobQueue {
  readonly changes = new Emitter();
  unreadableCount = 0;
  private readonly jobs = new Map<string, Job>();
  private readonly loadedJobs = new WeakSet<Job>();
  private readonly mutex = new Mutex();
  private isClosed = false;

  constructor(
    private readonly adapters: VaultAdapters,
    private readonly directory: string,
    private readonly key: Uint8Array,
  ) {}

  async load(): Promise<void> {
    const { crypto, files } = this.adapters;
    for (const name of await recoverDirectory(files, this.directory)) {
      try {
        const encrypted = await readFile(files, `${this.directory}/${name}`);
        const job = parseVersioned<Job>(decodeUtf8(decryptBytes(crypto, this.key, encrypted, `job:${name}`)));
        this.jobs.set(name, job);
        this.loadedJobs.add(job);
      } catch (error) {
        this.unreadableCount += 1;
        logError('readJob', error);
      }
    }
    this.changes.emit();
  }

  getJobs(): Job[] {
    return [...this.jobs.values()];
  }

  getJobCount(): number {
    return this.jobs.size;
  }

  /** Returns whether the server lacks the current record or file of `id`. */
  hasPendingBackup(id: string): boolean {
    return (['save', 'record', 'file'] as const).some((subject) => this.findJob(subject, id));
  }

  findJob(subject: JobSubject, id: string): Job | undefined {
    return this.jobs.get(getJobName(subject, id));
  }

  isFromPreviousRun(job: Job): boolean {
    return this.loadedJobs.has(job);
  }

  /** Returns false once `job` is finished or superseded. */
  isCurrent(job: Job): boolean {
    return this.findJob(JOB_SUBJECTS[job.type], job.id) === job;
  }

  /** Persists `job`, then runs `applyChange`; workers see the job only after both. */
  putJob(job: Job, applyChange?: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(() => this.writeJob(job, applyChange));
  }

  /** Never supersedes a job. `isNeeded` runs under the mutex, so no deletion can interleave. */
  putJobIfAbsent(job: Job, isNeeded: () => boolean | Promise<boolean>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (!this.findJob(JOB_SUBJECTS[job.type], job.id) && (await isNeeded())) await this.writeJob(job);
    });
  }

  /** Replaces `job` by `next`, or removes it if `next` is null. Does nothing if it was superseded. */
  advanceJob(job: Job, next: Job | null): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (!this.isCurrent(job)) return;
      if (next) return this.writeJob(next);
      const name = getJobName(JOB_SUBJECTS[job.type], job.id);
      await this.adapters.files.remove(`${this.directory}/${name}`);
      this.jobs.delete(name);
      this.changes.emit();
    });
  }

  /** Waits for running writes and refuses later ones, so that an erased vault stays erased. */
  close(): Promise<void> {
    return this.mutex.runExclusive(() => {
      this.isClosed = true;
      this.jobs.clear();
      return Promise.resolve();
    });
  }

  private async writeJob(job: Job, applyChange?: () => Promise<void>): Promise<void> {
    if (this.isClosed) throw new Error(`cannot write type=${job.type} to a closed queue`);
    const { crypto, files } = this.adapters;
    const name = getJobName(JOB_SUBJECTS[job.type], job.id);
    const encrypted = encryptBytes(crypto, this.key, encodeUtf8(serializeVersioned(job)), `job:${name}`);
    await writeFileAtomically(files, `${this.directory}/${name}`, [encrypted]);
    await applyChange?.();
    this.jobs.set(name, job);
    this.changes.emit();
  }
}
