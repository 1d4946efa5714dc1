import type { SmsComposer } from '../../../frontend/src/adapters/alerts';
import { previewControls } from '../../preview/controls';

function createElement(tag: string, testId: string, text: string, cssText: string): HTMLElement {
  const element = document.createElement(tag);
  element.dataset.testid = testId;
  element.textContent = text;
  element.style.cssText = cssText;
  return element;
}

/** Covers the app with the draft, as the phone's messaging app does. It sends nothing. */
export const previewSmsComposer: SmsComposer = {
  async openDraft({ recipients, body }) {
    previewControls.recordEvent('sms', { recipients, body });
    const composer = createElement(
      'section',
      'sms-composer',
      '',
      'position:fixed;inset:0;z-index:9999;display:flex;flex-direction:column;gap:16px;padding:48px 20px 32px;background:#f4f6fb;color:#1b1b1f;font:16px/1.4 system-ui,sans-serif',
    );
    const closeButton = createElement(
      'button',
      'sms-composer-close',
      'Back to the app',
      'min-height:48px;border:0;border-radius:24px;background:#2456b3;color:#fff;font:inherit',
    );
    composer.append(
      createElement('strong', 'sms-composer-title', 'Messages (preview: nothing is sent)', ''),
      createElement('div', 'sms-composer-recipients', `To: ${recipients.join(', ')}`, ''),
      createElement(
        'div',
        'sms-composer-body',
        body,
        'margin-top:auto;padding:14px;border-radius:18px;background:#dde5f8;overflow-wrap:anywhere',
      ),
      closeButton,
    );
    document.body.append(composer);
    await new Promise<void>((resolve) => {
      closeButton.onclick = () => {
        composer.remove();
        resolve();
      };
    });
  },
};
