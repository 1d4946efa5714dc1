import { expect, test } from '../support/fixtures';
import { completeOnboarding, enterPin, getVisible } from '../support/onboarding';

test('spec check 9: replies in isiZulu with a verified referral card', async ({ phone, inbox }) => {
  await completeOnboarding(phone, { inbox, language: 'zu' });
  await phone.getByTestId('tab-chat').click();

  await phone.getByTestId('chat-input').fill('Ngingayithola kanjani i-protection order? Ngihlala eSoweto');
  await phone.getByTestId('chat-send').click();

  await expect(phone.getByTestId('chat-reply')).toContainText('Iya enkantolo yemantshi');
  const referral = phone.getByTestId(/^service-open-/).first();
  await expect(referral).toContainText('Iqinisekisiwe');
  await referral.click();
  await expect(phone.getByTestId('service-detail-screen')).toBeVisible();
});

test('a crisis message leads to the panic button', async ({ phone, inbox }) => {
  await completeOnboarding(phone, { inbox });
  await phone.getByTestId('tab-chat').click();

  await phone.getByTestId('chat-input').fill('hes outside with a knife');
  await phone.getByTestId('chat-send').click();
  await phone.getByTestId('crisis-panic').click();

  await expect(phone.getByTestId('crisis-help-screen').getByTestId('panic-button')).toBeVisible();
});

test('after a restart, an earlier conversation needs the PIN', async ({ phone, inbox }) => {
  await completeOnboarding(phone, { inbox });
  await phone.getByTestId('tab-chat').click();
  await phone.getByTestId('chat-suggestion-3').click();
  await phone.getByTestId('chat-menu').click();
  await phone.getByTestId('chat-history').click();
  await expect(phone.getByTestId('conversation-open')).toBeVisible();

  await phone.reload();
  await phone.getByTestId('tab-chat').click();
  await expect(phone.getByTestId('chat-reply')).toHaveCount(0);
  await phone.getByTestId('chat-menu').click();
  await phone.getByTestId('chat-history').click();
  await enterPin(phone);
  await getVisible(phone, 'conversation-open').click();

  await expect(phone.getByTestId('chat-reply')).toContainText('A shelter is a safe place');
});

test('offline, a crisis message gets the suicide line and its guide', async ({ phone, inbox }) => {
  await completeOnboarding(phone, { inbox });
  await phone.getByTestId('tab-chat').click();
  await phone.evaluate(() => window.nawePreview.setOnline(false));

  await phone.getByTestId('chat-input').fill('I want to kill myself');
  await phone.getByTestId('chat-send').click();

  await expect(phone.getByTestId('crisis-call-suicide-crisis-line')).toBeInViewport();
  await phone.getByTestId('guide-open-suicidal-thoughts').click();
  await expect(phone.getByTestId('guide-title')).toHaveText('Thoughts of ending your life');
});
