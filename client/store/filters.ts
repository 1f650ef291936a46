import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  UNRESOLVED_FILTER,
  type Facet,
  type FacetValues,
  type FindingFilter,
  type KindFilter,
} from '@shared/rules/findingFilter';
import type { Sort } from '@shared/rules/findingList';

/** How a site's deficiencies are filtered, searched and sorted. */
export interface ListView extends FindingFilter {
  search: string;
  sort: Sort;
}

type ViewsBySite = Record<string, ListView>;
type ForSite<Payload> = PayloadAction<Payload & { siteId: string }>;

const OPENING_VIEW: ListView = { ...UNRESOLVED_FILTER, search: '', sort: 'priority' };

const slice = createSlice({
  name: 'filters',
  initialState: {} as ViewsBySite,
  reducers: {
    chipToggled(views, { payload }: ForSite<{ facet: Facet; value: FacetValues[Facet] }>) {
      const { siteId, facet, value } = payload;
      const view = views[siteId] ?? OPENING_VIEW;
      const group: string[] = view[facet];
      const toggled = group.includes(value)
        ? group.filter((on) => on !== value)
        : [...group, value];
      views[siteId] = { ...view, [facet]: toggled };
    },
    viewChanged(views, { payload: { siteId, ...change } }: ForSite<Partial<ListView>>) {
      views[siteId] = { ...(views[siteId] ?? OPENING_VIEW), ...change };
    },
    /** Back to all unresolved findings, narrowed by nothing but the groups given. */
    filtersReset(views, { payload: { siteId, ...groups } }: ForSite<Partial<FindingFilter>>) {
      views[siteId] = { ...OPENING_VIEW, sort: (views[siteId] ?? OPENING_VIEW).sort, ...groups };
    },
  },
});

export const filtersReducer = slice.reducer;
export const { chipToggled, viewChanged, filtersReset } = slice.actions;

export function selectListView({ filters }: { filters: ViewsBySite }, siteId: string): ListView {
  return filters[siteId] ?? OPENING_VIEW;
}

const selectPriorities = createSelector(selectListView, (view) => view.priorities);
const selectComponents = createSelector(selectListView, (view) => view.components);

/** Keeps its identity until a priority or component chip changes. */
export const selectKindFilter = createSelector(
  [selectPriorities, selectComponents],
  (priorities, components): KindFilter => ({ priorities, components }),
);
