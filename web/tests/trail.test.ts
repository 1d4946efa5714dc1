import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { mergeTrail } from '../src/map/position';
import { computeTrailLayout } from '../src/map/trail-layout';
import { createPosition } from './factories';

it('ends with the newest position whatever the order of arrival', () => {
  const property = fc.property(fc.array(fc.nat(600), { minLength: 1 }), (times) => {
    const trail = times.map((seconds) => [createPosition(seconds)]).reduce(mergeTrail, []);

    expect(trail.at(-1)).toEqual(createPosition(Math.max(...times)));
    expect(trail).toHaveLength(new Set(times).size);
  });
  fc.assert(property, { seed: 1 });
});

it('fits every point and the scale bar into the viewport', () => {
  const fields = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lng: fc.double({ min: -180, max: 180, noNaN: true }),
    accuracyM: fc.nat(100_000),
  });
  const property = fc.property(fc.array(fields, { minLength: 1 }), (entries) => {
    const { points, scaleBar } = computeTrailLayout(
      entries.map((entry, index) => createPosition(index, entry)),
      300,
      200,
    )!;

    expect(points.filter(({ x, y }) => !(x >= 0 && x <= 300 && y >= 0 && y <= 200))).toEqual([]);
    expect(scaleBar.widthPx).toBeGreaterThan(30);
    expect(scaleBar.widthPx).toBeLessThan(100);
  });
  fc.assert(property, { seed: 1 });
});

it('draws a walk of 111 m north upwards and to scale', () => {
  const trail = [createPosition(0, { lat: -26.201 }), createPosition(10, { lat: -26.2 })];

  const { points, current, scaleBar } = computeTrailLayout(trail, 600, 400)!;

  expect(((points[0]!.y - current.y) / scaleBar.widthPx) * scaleBar.distanceM).toBeCloseTo(111.3, 1);
});
