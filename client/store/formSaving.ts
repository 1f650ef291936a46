import { isLiveHigh } from '@shared/rules/apply/history';
import { deletion, upsert, type Intent, type Payload } from '@shared/schema/operations';

import type { Command } from './command';
import { selectFinding } from './finding';
import { draftNameOf, selectCurrentForm, type FindingForm } from './findingForms';
import { finishForm } from './formEditing';
import { waitForShots } from './formPhotos';
import { highSaved } from './highPrompt';

type Fields = Payload<'deficiency'>;

/** A change to any of these can change which bays a High blocks. */
const BLOCKING_FIELDS = ['priority', 'componentType', 'componentPosition'];

function intentsOf({ values, photos }: FindingForm, fields: Fields, origin: Fields): Intent[] {
  const { deficiencyId, bayId, baseVersion, edits } = values;
  const additions = photos.map(({ id, kind, width, height, takenAt }) =>
    upsert('photo', id, 0, { deficiencyId, kind, width, height, takenAt }),
  );
  if (baseVersion === null) {
    return [upsert('deficiency', deficiencyId, 0, { ...fields, ...origin, bayId }), ...additions];
  }
  const removals = (edits.removedPhotoIds ?? []).map((id) =>
    deletion('photo', id, 0, { deficiencyId }),
  );
  const change =
    Object.keys(fields).length > 0 ? [upsert('deficiency', deficiencyId, baseVersion, fields)] : [];
  // Repaired is refused unless its photo is recorded first.
  return [...additions, ...removals, ...change];
}

interface SaveOptions {
  /** All of a new finding, or what changed in a saved one. */
  fields: Fields;
  inspectionId: string | undefined;
  /** Runs before the form is finished, so its UI update shares a render with the navigation. */
  onStored: () => void;
}

const storeForm =
  (form: FindingForm, { fields, inspectionId }: SaveOptions): Command =>
  async (dispatch, getState, { adapters, workspace }) => {
    const { siteId, deficiencyId } = form.values;
    await waitForShots(selectCurrentForm(getState(), form));
    const origin = { inspectionId, createdAt: new Date(adapters.clock.now()).toISOString() };
    const intents = intentsOf(selectCurrentForm(getState(), form), fields, origin);
    if (intents.length === 0) return workspace.work.setDraft(draftNameOf(form), null);
    await workspace.work.save(siteId, intents, draftNameOf(form));

    const saved = selectFinding(getState(), { siteId, deficiencyId });
    if (saved && isLiveHigh(saved) && BLOCKING_FIELDS.some((field) => field in fields))
      dispatch(highSaved({ siteId, deficiencyId }));
  };

export function saveForm(form: FindingForm, options: SaveOptions): Command {
  return (dispatch) =>
    dispatch(finishForm(form, () => dispatch(storeForm(form, options)).then(options.onStored)));
}
