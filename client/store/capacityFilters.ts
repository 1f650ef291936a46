import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CapacityFilter } from '@shared/rules/capacityTable';

type Filters = Record<string, CapacityFilter>;

const NO_FILTER: CapacityFilter = { over: false, blocked: false, search: '' };

const slice = createSlice({
  name: 'capacityFilters',
  initialState: {} as Filters,
  reducers: {
    /** Replaces the site's filter: whatever is left out is cleared. */
    capacityFilterSet(state, action: PayloadAction<{ siteId: string } & Partial<CapacityFilter>>) {
      const { siteId, ...filter } = action.payload;
      state[siteId] = { ...NO_FILTER, ...filter };
    },
  },
});

export const capacityFiltersReducer = slice.reducer;
export const { capacityFilterSet } = slice.actions;

export function selectCapacityFilter(
  state: { capacityFilters: Filters },
  siteId: string,
): CapacityFilter {
  return state.capacityFilters[siteId] ?? NO_FILTER;
}
