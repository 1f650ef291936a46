/** Opening a finding's form, and keeping its draft. */
import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import type { Engine } from '@/sync/engine';
import type { RootStackParams } from '@/types/routes';
import { positionFor } from '@shared/rules/positionParts';
import { COMPONENT_TYPES, type Deficiency } from '@shared/schema/deficiency';

import type { Command } from './command';
import {
  draftNameOf,
  formChanged,
  formOf,
  selectCurrentForm,
  selectUnfinishedForms,
  type Entries,
  type FindingForm,
  type FormValues,
} from './findingForms';
import type { RootState } from './rootReducer';

type Step<Result> = ThunkAction<Result, RootState, Engine, UnknownAction>;

const untouchedForm = (engine: Engine, values: Omit<FormValues, 'formId'>): FindingForm =>
  formOf({ values: { ...values, formId: engine.adapters.newId() }, photos: [] }, 'untouched');

/** The draft for this part of the bay, or else a new form. Drafts of other parts stay as they are. */
export const formToRecord =
  (params: RootStackParams['RecordDeficiency'], mayResume: boolean): Step<FindingForm> =>
  (_dispatch, getState, engine) => {
    const { siteId, bayId, draftId, inspectionId = null } = params;
    // A link can name anything.
    const componentType = COMPONENT_TYPES.find((type) => type === params.componentType);
    const part = componentType && {
      componentType,
      componentPosition: positionFor(componentType, params.componentPosition ?? ''),
    };
    const isWanted = ({ values: { edits, ...values } }: FindingForm): boolean => {
      if (draftId) return values.formId === draftId;
      if (values.baseVersion !== null || values.bayId !== bayId) return false;
      return (
        !part ||
        (edits.componentType === componentType &&
          edits.componentPosition === part.componentPosition)
      );
    };
    const draft = mayResume && selectUnfinishedForms(getState()).findLast(isWanted);
    if (draft) return draft;
    const deficiencyId = engine.adapters.newId();
    return untouchedForm(engine, {
      siteId,
      bayId,
      deficiencyId,
      inspectionId,
      baseVersion: null,
      edits: part ?? {},
    });
  };

export const formToEdit =
  ({ siteId, bayId, id, version }: Deficiency, edits: Partial<Entries>): Step<FindingForm> =>
  (_dispatch, getState, engine) =>
    selectUnfinishedForms(getState()).findLast(({ values }) => values.deficiencyId === id) ??
    untouchedForm(engine, {
      siteId,
      bayId,
      deficiencyId: id,
      inspectionId: null,
      baseVersion: version,
      edits,
    });

export function acceptsInput({ phase }: FindingForm): boolean {
  return phase === 'untouched' || phase === 'editing';
}

/** A finished form never changes again. Returns the form as it then stands. */
export const updateForm =
  (form: FindingForm, change: (current: FindingForm) => Partial<FindingForm>): Step<FindingForm> =>
  (dispatch, getState) => {
    const current = selectCurrentForm(getState(), form);
    if (current.phase === 'finished') return current;
    return dispatch(formChanged({ ...current, ...change(current) })).payload;
  };

/** Writes take turns and none is put off, so no draft can be stored after the Save that clears it. */
export const keepDraft =
  (form: FindingForm): Command =>
  async (dispatch, getState, engine) => {
    const { values, photos, phase } = selectCurrentForm(getState(), form);
    if (phase === 'untouched' || phase === 'finished') return;
    const isAtRisk = await engine.workspace.work
      .setDraft(draftNameOf(form), { values, photos })
      .then(
        () => false,
        () => true,
      );
    const latest = getState().findingForms[values.formId];
    if (latest && latest.isAtRisk !== isAtRisk) dispatch(updateForm(form, () => ({ isAtRisk })));
  };

/** An undefined entry goes back to following the saved finding or the chips. */
export const editForm =
  (form: FindingForm, edits: Partial<Entries>): Command =>
  async (dispatch, getState) => {
    if (!acceptsInput(selectCurrentForm(getState(), form))) return;
    // Pointing at a part of the bay does not yet make a draft that is worth a reminder.
    const { componentType, componentPosition, ...facts } = edits;
    const isOnlyPointing = form.values.baseVersion === null && Object.keys(facts).length === 0;
    dispatch(
      updateForm(form, ({ values, phase }) => ({
        phase: isOnlyPointing ? phase : 'editing',
        values: { ...values, edits: { ...values.edits, ...edits } },
      })),
    );
    await dispatch(keepDraft(form));
  };

/** Takes no input while `write` runs, and is finished once it succeeds. */
export const finishForm =
  (form: FindingForm, write: () => Promise<void>): Command =>
  async (dispatch, getState) => {
    if (!acceptsInput(selectCurrentForm(getState(), form))) return;
    dispatch(updateForm(form, () => ({ phase: 'saving' })));
    try {
      await write();
    } catch (error) {
      if (getState().findingForms[form.values.formId])
        dispatch(updateForm(form, () => ({ phase: 'editing' })));
      throw error;
    }
    dispatch(updateForm(form, () => ({ phase: 'finished' })));
  };

export const discardForm =
  (form: FindingForm): Command =>
  (dispatch, _getState, { workspace }) =>
    dispatch(
      finishForm(form, async () => {
        const { photos } = dispatch(updateForm(form, () => ({ shots: [] })));
        await workspace.work.setDraft(draftNameOf(form), null);
        await workspace.photos.discard(photos);
      }),
    );
