import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ServicePoint } from '../api/generated';
import { matchesFilter, type ServiceFilter } from './services';

/** Holds neither the user's position nor the place that she typed. */
export interface CachedList {
  services: ServicePoint[];
  savedAtMs: number;
}

interface FindHelpState {
  cachedLists: Partial<Record<ServiceFilter, CachedList>>;
}

const initialState: FindHelpState = { cachedLists: {} };

export const findHelpSlice = createSlice({
  name: 'findHelp',
  initialState,
  reducers: {
    listCached(state, { payload }: PayloadAction<{ filter: ServiceFilter; list: CachedList }>) {
      state.cachedLists[payload.filter] = payload.list;
    },
  },
});

export const { listCached } = findHelpSlice.actions;

/** Returns the list cached for `filter`, or else the newest list that has services for it. */
export function findCachedList(
  { cachedLists }: FindHelpState,
  filter: ServiceFilter,
): CachedList | undefined {
  return (
    cachedLists[filter] ??
    Object.values(cachedLists)
      .map((list) => ({
        ...list,
        services: list.services.filter((service) => matchesFilter(service, filter)),
      }))
      .filter((list) => list.services.length > 0)
      .sort((first, second) => second.savedAtMs - first.savedAtMs)
      .at(0)
  );
}

export function findCachedService({ cachedLists }: FindHelpState, id: string): ServicePoint | undefined {
  return Object.values(cachedLists)
    .sort((first, second) => second.savedAtMs - first.savedAtMs)
    .flatMap((list) => list.services)
    .find((service) => service.id === id);
}
