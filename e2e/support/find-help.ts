import type { Page } from '@playwright/test';

import { getVisible } from './onboarding';

export async function searchFromPlace(phone: Page, place: string) {
  await getVisible(phone, 'place-input').fill(place);
  await getVisible(phone, 'place-input').press('Enter');
}

export function getServiceCards(phone: Page) {
  return phone.getByTestId(/^service-card-/).filter({ visible: true });
}
