/** The state of the Record and Edit forms. It outlives their screens, as a photo's compression can. */
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Draft } from '@/types/engine';
import type { Bend, Damage } from '@shared/rules/damage';
import type { ComponentType, PhotoKind, Priority, Status } from '@shared/schema/deficiency';

export interface Entries {
  componentType: ComponentType | null;
  componentPosition: string;
  damages: Damage[];
  gap: string;
  bend: Bend;
  priority: Priority | null;
  description: string;
  recommendedAction: string;
  status: Status;
  dismissReason: string;
  removedPhotoIds: string[];
}

export interface FormValues {
  formId: string;
  siteId: string;
  bayId: string;
  deficiencyId: string;
  inspectionId: string | null;
  /** The version that the user saw when the form first opened. Null for a new finding. */
  baseVersion: number | null;
  /** Only what the user set, so that the other fields follow the saved finding or the chips. */
  edits: Partial<Entries>;
}

export interface FindingForm extends Draft<FormValues> {
  phase: 'untouched' | 'editing' | 'saving' | 'finished';
  /** Photos that are still being taken or compressed. */
  shots: { id: string; kind: PhotoKind }[];
  /** Whether the last write of the draft failed. */
  isAtRisk: boolean;
}

type Forms = Record<string, FindingForm>;
type State = { findingForms: Forms; engine: { drafts: Record<string, Draft> } };

const DRAFT_PREFIX = 'finding:';

const slice = createSlice({
  name: 'findingForms',
  initialState: {} as Forms,
  reducers: {
    formChanged: (forms, { payload }: PayloadAction<FindingForm>) => {
      forms[payload.values.formId] = payload;
    },
  },
});

export const { formChanged } = slice.actions;
export const findingFormsReducer = slice.reducer;

export function formOf(draft: Draft<FormValues>, phase: FindingForm['phase']): FindingForm {
  return { ...draft, phase, shots: [], isAtRisk: false };
}

export function draftNameOf({ values }: FindingForm): string {
  return DRAFT_PREFIX + values.formId;
}

/** A form as it stands now, from any earlier state of it. */
export function selectCurrentForm({ findingForms }: State, form: FindingForm): FindingForm {
  return findingForms[form.values.formId] ?? form;
}

/** Every form that was begun but neither saved nor discarded, also before the app last closed. */
export const selectUnfinishedForms = createSelector(
  [({ engine }: State) => engine.drafts, ({ findingForms }: State) => findingForms],
  (drafts, forms): FindingForm[] => {
    const stored = Object.entries(drafts)
      .filter(([name]) => name.startsWith(DRAFT_PREFIX))
      .map(([, draft]) => formOf(draft as Draft<FormValues>, 'editing'))
      .filter(({ values }) => !forms[values.formId]);
    return [...stored, ...Object.values(forms)].filter(({ phase }) => phase === 'editing');
  },
);
