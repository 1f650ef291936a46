import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { chipToggled, filtersReset, viewChanged } from './filters';

/** By site: the finding at the top of its list. An id survives new findings and a turned tablet. */
const slice = createSlice({
  name: 'listScroll',
  initialState: {} as Record<string, string | undefined>,
  reducers: {
    listScrolled(tops, { payload }: PayloadAction<{ siteId: string; topId: string | undefined }>) {
      tops[payload.siteId] = payload.topId;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(chipToggled, viewChanged, filtersReset), (tops, { payload }) => {
      delete tops[payload.siteId];
    }),
});

export const listScrollReducer = slice.reducer;
export const { listScrolled } = slice.actions;
