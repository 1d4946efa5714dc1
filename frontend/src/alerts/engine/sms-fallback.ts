import { logError } from '../../runtime/log-error';
import { alertActions } from '../slice';
import { isVisiblyOpen, type LocalAlert } from '../state';
import type { AlertEngineDependencies } from './dependencies';

/** Opens the SMS composer once per visible alert while the link is down. */
export class SmsFallback {
  private isOpening = false;

  constructor(
    private readonly dependencies: AlertEngineDependencies,
    private readonly waitForServices: () => Promise<unknown>,
  ) {}

  openComposerIfDue(): void {
    if (this.isOpening || !this.findDueAlert()) return;
    this.isOpening = true;
    this.openComposer().catch((error: unknown) => logError('Opening the SMS composer', error));
  }

  private findDueAlert(): LocalAlert | null {
    const { store, appState } = this.dependencies;
    const { items, isLinkDown } = store.getState().alerts;
    const alert = items.find(isVisiblyOpen);
    // Over the calculator the composer would disclose the alert, so it opens on her return.
    const canOpenComposer = appState.getStatus() === 'active' && !this.dependencies.isCalculatorShown();
    return alert && !alert.hasOpenedFallbackSms && isLinkDown && canOpenComposer ? alert : null;
  }

  private async openComposer(): Promise<void> {
    // The composer sends the app to the background, where Android starts no foreground service.
    await this.waitForServices();
    this.isOpening = false;
    // A quick exit or an ending may have happened during the wait.
    const alert = this.findDueAlert();
    if (!alert) return;
    this.dependencies.store.dispatch(alertActions.fallbackSmsOpened(alert.id));
    await this.dependencies.openFallbackSms(alert);
  }
}
