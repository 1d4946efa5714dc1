import { act, screen } from '@testing-library/react-native';

import { buildService, buildShelter, renderFindHelp } from './support';

const DURBAN = { name: 'Durban', province: 'KwaZulu-Natal', lat: -29.86, lng: 31.03, isExactMatch: true };

async function searchForShelterInDurban() {
  const context = await renderFindHelp([buildService('local')]);
  await screen.findByTestId('service-card-local');
  context.api
    .on('GET /localities', () => ({ body: [DURBAN] }))
    .on('GET /services', ({ query }) => ({
      body: { radiusKm: 25, services: query.lat === '-29.86' ? [buildShelter('durban')] : [] },
    }));
  await context.user.type(screen.getByTestId('place-input'), 'Durban', { submitEditing: true });
  await screen.findByTestId('service-card-durban');
  await context.user.press(screen.getByTestId('service-filter-shelter'));
  await screen.findByTestId('service-card-durban');
  return context;
}

function findHiddenElement(testId: string) {
  return screen.queryByTestId(testId, { includeHiddenElements: true });
}

it('does not persist the results for a typed place', async () => {
  const { runtime } = await searchForShelterInDurban();

  expect(runtime.store.getState().findHelp.cachedList?.services.map(({ id }) => id)).toEqual(['local']);
});

it('unmounts the search and the opened shelter after a quick exit', async () => {
  const { user } = await searchForShelterInDurban();
  await user.press(screen.getByTestId('service-open-durban'));

  await user.press(screen.getByTestId('quick-exit'));

  expect(findHiddenElement('service-detail-screen')).toBeNull();
  expect(findHiddenElement('service-card-durban')).toBeNull();
  expect(findHiddenElement('place-input')?.props.value ?? '').toBe('');
});

it.each([
  [60_000, 'Durban'],
  [121_000, ''],
])('after %i ms in the background, has "%s" as the typed place', async (durationMs, expectedText) => {
  const { platform } = (await searchForShelterInDurban()).adapters;

  await act(() => {
    platform.appState.setStatus('background');
    platform.clock.advance(durationMs);
    platform.appState.setStatus('active');
  });

  expect(screen.getByTestId('place-input').props.value).toBe(expectedText);
});
