import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface FindingKey {
  siteId: string;
  deficiencyId: string;
}

/** The High that was just saved. It is kept here because its form or list row may be gone by then. */
const slice = createSlice({
  name: 'highPrompt',
  initialState: null as FindingKey | null,
  reducers: {
    highSaved: (_state, { payload }: PayloadAction<FindingKey>) => payload,
    highAcknowledged: () => null,
  },
});

export const { highSaved, highAcknowledged } = slice.actions;
export const highPromptReducer = slice.reducer;
