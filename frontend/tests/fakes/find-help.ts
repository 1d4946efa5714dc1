import { createElement } from 'react';
import { View } from 'react-native';

import type { FindHelpAdapters, ServiceMapProps } from '../../src/adapters/find-help';

/** Exposes its props on the `fake-map` element, so that a test can read `pins` and fire `load`. */
function FakeServiceMap(props: ServiceMapProps) {
  return createElement(View, { testID: 'fake-map', ...props });
}

export function createFakeFindHelpAdapters(): FindHelpAdapters {
  return { ServiceMap: FakeServiceMap, buildDirectionsUrl: (destination) => `maps:${destination}` };
}
