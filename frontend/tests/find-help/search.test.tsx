import { act, screen } from '@testing-library/react-native';

import { restartApp } from '../support/render-app';
import { buildService, buildShelter, getListedIds, renderFindHelp } from './support';

const CLINIC = buildService('clinic');
const MIDDELBURGS = [
  { name: 'Middelburg', province: 'Mpumalanga', lat: -25.775, lng: 29.464, isExactMatch: true },
  { name: 'Middelburg', province: 'Eastern Cape', lat: -31.494, lng: 25.006, isExactMatch: true },
];

it('spec check 8: lists only shelters, sorted by distance, with the shelter filter', async () => {
  const { user } = await renderFindHelp([
    buildShelter('far', { lat: -26.35 }),
    CLINIC,
    buildShelter('near', { lat: -26.25 }),
  ]);
  await screen.findByTestId('service-card-clinic');

  await user.press(screen.getByTestId('service-filter-shelter'));
  await screen.findByTestId('service-card-near');

  expect(getListedIds()).toEqual(['near', 'far']);
});

it('sends only rounded coordinates', async () => {
  const { api } = await renderFindHelp([CLINIC]);
  await screen.findByTestId('service-card-clinic');

  expect(api.getRequests('GET /services')[0]?.query).toEqual({ lat: '-26.2', lng: '28.05', radiusKm: '25' });
});

it('shows the distance from the unrounded position', async () => {
  await renderFindHelp([buildService('clinic', { lat: -26.2041, lng: 28.0493 })]);

  expect(await screen.findByText(/Health · 200 m/)).toBeOnTheScreen();
});

it('asks for care centres when another screen passes that filter', async () => {
  const { api, navigate } = await renderFindHelp([CLINIC]);
  await screen.findByTestId('service-card-clinic');

  await navigate('FindHelp', { filter: 'care_centre' });
  await screen.findByText(/gives medical care/);

  expect(api.getRequests('GET /services').at(-1)?.query.kind).toBe('care_centre');
});

it('says when the search has widened to 100 km', async () => {
  await renderFindHelp([], ({ platform }) =>
    platform.api.on('GET /services', () => ({ body: { radiusKm: 100, services: [CLINIC] } })),
  );

  expect(await screen.findByTestId('search-widened')).toHaveTextContent(/25 km.*100 km/);
});

it('offers helplines when nothing is found', async () => {
  await renderFindHelp([]);

  expect(await screen.findByTestId('no-services')).toBeOnTheScreen();
  expect(screen.getByTestId('helpline-gbv-command-centre')).toBeOnTheScreen();
});

describe('location', () => {
  it('searches only after she allows it', async () => {
    const { user, api } = await renderFindHelp([CLINIC], ({ platform }) =>
      platform.permissions.setStatus('location', 'undetermined'),
    );
    const allowButton = await screen.findByTestId('location-action');
    expect(api.getRequests('GET /services')).toHaveLength(0);

    await user.press(allowButton);

    expect(await screen.findByTestId('service-card-clinic')).toBeOnTheScreen();
  });

  it('says when the phone has no fix', async () => {
    await renderFindHelp([CLINIC], ({ alerts }) => alerts.location.setFix(null));

    expect(await screen.findByTestId('location-unavailable')).toBeOnTheScreen();
  });
});

describe('typed place', () => {
  async function submitPlace(matches: object[]) {
    const context = await renderFindHelp([CLINIC], ({ platform }) => {
      platform.permissions.setStatus('location', 'blocked');
      platform.api.on('GET /localities', () => ({ body: matches }));
    });
    await context.user.type(screen.getByTestId('place-input'), 'mid', { submitEditing: true });
    return context;
  }

  it('searches from the only match', async () => {
    const { api } = await submitPlace(MIDDELBURGS.slice(0, 1));

    await screen.findByTestId('service-card-clinic');
    expect(api.getRequests('GET /services')[0]?.query.lng).toBe('29.46');
  });

  it('lets her choose the province of an ambiguous name', async () => {
    const { api, user } = await submitPlace(MIDDELBURGS);

    await user.press(await screen.findByText('Eastern Cape'));

    await screen.findByTestId('service-card-clinic');
    expect(api.getRequests('GET /services').map(({ query }) => query.lat)).toEqual(['-31.49']);
  });

  it('says when no place matches', async () => {
    await submitPlace([]);

    expect(await screen.findByTestId('place-not-found')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('shows helplines on a first launch', async () => {
    await renderFindHelp([], ({ platform }) => {
      platform.network.setOnline(false);
      platform.permissions.setStatus('location', 'undetermined');
    });

    expect(await screen.findByTestId('offline-state')).toBeOnTheScreen();
    expect(screen.getByTestId('helpline-emergency')).toHaveTextContent(/112/);
  });

  it('shows the cached list with its date after a restart', async () => {
    const { runtime, adapters, api } = await renderFindHelp([CLINIC], ({ platform }) => {
      jest.spyOn(platform.clock, 'getWallTimeMs').mockReturnValue(Date.UTC(2027, 0, 8));
    });
    await screen.findByTestId('service-card-clinic');
    api.on('GET /services', () => 'network-error');
    await act(() => adapters.platform.network.setOnline(false));

    await (await restartApp(runtime)).navigate('FindHelp');

    expect(await screen.findByTestId('cached-list')).toHaveTextContent(/8 January 2027/);
    expect(getListedIds()).toEqual(['clinic']);
  });

  it('filters the cached list when the server fails', async () => {
    const { user, api } = await renderFindHelp([CLINIC, buildShelter('shelter')]);
    await screen.findByTestId('service-card-clinic');
    api.on('GET /services', () => ({ status: 500 }));

    await user.press(screen.getByTestId('service-filter-shelter'));

    await screen.findByTestId('cached-list');
    expect(getListedIds()).toEqual(['shelter']);
  });
});
