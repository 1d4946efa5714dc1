import { screen } from '@testing-library/react-native';

import type { ServicePoint } from '../../src/api/generated';
import { renderApp } from '../support/render-app';
import { createFakeAdapters, type FakeAdapters } from '../support/runtime';

const DEVICE_POSITION = { lat: -26.2041, lng: 28.0473, accuracyM: 12 };

export function buildService(id: string, overrides: Partial<ServicePoint> = {}): ServicePoint {
  return {
    id,
    name: `Example ${id}`,
    category: 'health',
    kind: 'standard',
    lat: -26.2,
    lng: 28.06,
    locationPrecision: 'exact',
    province: 'Gauteng',
    town: 'Johannesburg',
    address: '1 Example Street',
    phone: '+27115550101',
    hours: null,
    verified: true,
    verification: 'register',
    confirmedOn: null,
    source: 'Example register',
    sourceDate: '2020-03-01',
    ...overrides,
  };
}

export function buildShelter(id: string, overrides: Partial<ServicePoint> = {}) {
  return buildService(id, {
    category: 'shelter',
    locationPrecision: 'town',
    address: null,
    phone: null,
    ...overrides,
  });
}

/** Opens Find Help on a server that holds `services`. */
export async function renderFindHelp(services: ServicePoint[], prepare?: (adapters: FakeAdapters) => void) {
  const adapters = createFakeAdapters();
  adapters.alerts.location.setFix(DEVICE_POSITION);
  adapters.platform.api
    .on('GET /services', ({ query }) => ({
      body: {
        radiusKm: 25,
        services: services.filter(({ category }) => !query.category || category === query.category),
      },
    }))
    .on('GET /services/by-id', ({ query }) => ({ body: services.filter(({ id }) => id === query.ids) }));
  prepare?.(adapters);
  const context = await renderApp({ adapters });
  await context.navigate('FindHelp');
  return context;
}

export function getListedIds() {
  return screen
    .queryAllByTestId(/^service-card-/)
    .map((card) => card.props.testID.replace('service-card-', ''));
}
