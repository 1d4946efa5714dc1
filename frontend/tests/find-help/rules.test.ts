import * as fc from 'fast-check';

import { computeDistanceKm, roundCoordinates } from '../../src/find-help/geo';
import { getHelplinesForFilter } from '../../src/find-help/helplines';
import { SERVICE_FILTERS } from '../../src/find-help/services';

const pointInSouthAfrica = fc.record({
  lat: fc.double({ min: -35, max: -22, noNaN: true }),
  lng: fc.double({ min: 16, max: 33, noNaN: true }),
});

it('measures Johannesburg to Cape Town as 1,261 km', () => {
  expect(computeDistanceKm({ lat: -26.2041, lng: 28.0473 }, { lat: -33.9249, lng: 18.4241 })).toBeCloseTo(
    1261,
    -1,
  );
});

it('rounds any position to two decimals, less than 1 km away', () => {
  fc.assert(
    fc.property(pointInSouthAfrica, (point) => {
      const rounded = roundCoordinates(point);
      expect(`${rounded.lat} ${rounded.lng}`).not.toMatch(/\.\d{3}/);
      expect(computeDistanceKm(point, rounded)).toBeLessThan(1);
    }),
    { seed: 4 },
  );
});

it.each(SERVICE_FILTERS)('has at least two helplines for filter=%s', (filter) => {
  expect(getHelplinesForFilter(filter).length).toBeGreaterThanOrEqual(2);
});
