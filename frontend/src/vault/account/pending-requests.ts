import type { Unsubscribe } from '../../adapters/platform';
import type { SyncSource } from '../../runtime/background-sync';
import { Mutex } from '../../runtime/mutex';
import { ObservableValue } from '../../runtime/observable-value';
import { RetryingWorker } from '../../runtime/retrying-worker';
import { isSessionRefusal } from '../backup/disconnect';
import { tryCredentials } from '../backup/try-credentials';
import type { VaultEnvironment } from '../environment';
import { readSecureValue, writeSecureValue } from '../storage/versioned-json';

const PENDING_REQUESTS_KEY = 'vault.pending-requests';

type PendingRequest =
  | { type: 'sign-out'; token: string }
  | { type: 'delete-account'; token: string; pinProofs: [string, ...string[]] };

/** Sign-outs and deletions that outlive the local data, until the server has them. */
export class PendingRequests implements SyncSource {
  private readonly requestCount = new ObservableValue(0);
  readonly subscribe = this.requestCount.subscribe;
  private readonly mutex = new Mutex();
  private readonly worker = new RetryingWorker('sendPendingRequests', () => this.sendRequests());

  constructor(private readonly environment: VaultEnvironment) {}

  start(): Unsubscribe {
    const unsubscribe = this.environment.network.subscribe(() => this.worker.retryNow());
    this.worker.requestRun();
    return () => {
      unsubscribe();
      this.worker.stop();
    };
  }

  async addRequest(request: PendingRequest): Promise<void> {
    await this.updateRequests((requests) => [...requests, request]);
    this.worker.retryNow();
  }

  hasPendingData(): boolean {
    return this.requestCount.get() > 0;
  }

  sendPendingData(): Promise<void> {
    return this.worker.runNow();
  }

  private async readRequests(): Promise<PendingRequest[]> {
    return (
      (await readSecureValue<PendingRequest[]>(this.environment.secureStorage, PENDING_REQUESTS_KEY)) ?? []
    );
  }

  private updateRequests(update: (requests: PendingRequest[]) => PendingRequest[]): Promise<void> {
    const { secureStorage } = this.environment;
    return this.mutex.runExclusive(async () => {
      const requests = update(await this.readRequests());
      await (requests.length === 0
        ? secureStorage.removeItem(PENDING_REQUESTS_KEY)
        : writeSecureValue(secureStorage, PENDING_REQUESTS_KEY, requests));
      this.requestCount.set(requests.length);
    });
  }

  private async sendRequests(): Promise<void> {
    const { network, server } = this.environment;
    const pendingRequests = await this.mutex.runExclusive(async () => {
      const requests = await this.readRequests();
      this.requestCount.set(requests.length);
      return requests;
    });
    if (!network.getState().isOnline) return;
    for (const request of pendingRequests) {
      const { token } = request;
      try {
        await (request.type === 'sign-out'
          ? server.signOut(token)
          : tryCredentials(request.pinProofs, (pinProof) => server.deleteAccount(token, pinProof)));
      } catch (error) {
        // Both requests revoke the session, so this is also the answer after a lost response.
        if (!isSessionRefusal(error)) throw error;
      }
      await this.updateRequests((requests) => requests.filter((other) => other.token !== token));
    }
  }
}
