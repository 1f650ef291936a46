import { ProblemError } from '@/sync/problem';
import type { LocalPhoto } from '@/types/engine';
import { freshRepairPhotos } from '@shared/rules/lifecycle';
import type { Finding } from '@shared/rules/siteData';
import type { Photo, PhotoKind } from '@shared/schema/deficiency';

import type { Command } from './command';
import { selectCurrentForm, type FindingForm } from './findingForms';
import { acceptsInput, editForm, keepDraft, updateForm } from './formEditing';

export type FormPhoto = Photo | LocalPhoto;

const shotsInProgress = new Map<string, Promise<void>>();

/** Photos of an earlier repair are left out, so they neither prove nor prevent the next one. */
export function photosInForm(
  form: FindingForm,
  finding: Finding | undefined,
  kind: PhotoKind,
): FormPhoto[] {
  const { removedPhotoIds = [] } = form.values.edits;
  const saved = finding && (kind === 'repair' ? freshRepairPhotos(finding) : finding.photos);
  const isKept = ({ id }: Photo): boolean =>
    !removedPhotoIds.includes(id) && !form.photos.some((added) => added.id === id);
  return [...(saved ?? []).filter(isKept), ...form.photos].filter((photo) => photo.kind === kind);
}

/** Counts the shots that are not ready yet, too. */
export function photoCount(
  form: FindingForm,
  finding: Finding | undefined,
  kind: PhotoKind,
): number {
  return (
    photosInForm(form, finding, kind).length +
    form.shots.filter((shot) => shot.kind === kind).length
  );
}

/** Rejects if one of the form's shots fails, since the user believes that it was taken. */
export async function waitForShots({ shots }: FindingForm): Promise<void> {
  await Promise.all(shots.map(({ id }) => shotsInProgress.get(id)));
}

/** `source` gives a temporary image. The shot counts from now, so a Save waits for the camera too. */
export const addPhoto =
  (form: FindingForm, kind: PhotoKind, source: Promise<string>): Command =>
  async (dispatch, getState, { adapters, workspace }) => {
    if (!acceptsInput(selectCurrentForm(getState(), form)))
      return adapters.images.discard(await source);
    const { formId, siteId } = form.values;
    const { photoQuality } = getState().engine.preferences;
    const id = adapters.newId();

    const settle = async (added: LocalPhoto[]): Promise<void> => {
      // Discarding the form, or signing out, takes its shots away.
      const isWanted = getState().findingForms[formId]?.shots.some((shot) => shot.id === id);
      if (!isWanted) return workspace.photos.discard(added);
      dispatch(
        updateForm(form, ({ shots, photos }) => ({
          shots: shots.filter((shot) => shot.id !== id),
          photos: [...photos, ...added],
        })),
      );
      await dispatch(keepDraft(form));
    };

    const develop = async (): Promise<void> => {
      const added: LocalPhoto[] = [];
      try {
        const uri = await source.catch(() => {
          throw new ProblemError('photo_unreadable', 'The camera took no picture');
        });
        added.push(await workspace.photos.add(uri, { siteId, kind }, photoQuality));
      } finally {
        shotsInProgress.delete(id);
        await settle(added);
      }
    };

    dispatch(
      updateForm(form, ({ shots }) => ({ phase: 'editing', shots: [...shots, { id, kind }] })),
    );
    const developed = develop();
    shotsInProgress.set(id, developed);
    return developed;
  };

/** A saved photo is only marked, and goes with the Save. */
export const removePhoto =
  (form: FindingForm, photo: FormPhoto): Command =>
  async (dispatch, getState, { workspace }) => {
    const current = selectCurrentForm(getState(), form);
    if (!acceptsInput(current)) return;
    const photos = current.photos.filter(({ id }) => id !== photo.id);
    if (photos.length === current.photos.length) {
      const { removedPhotoIds = [] } = current.values.edits;
      return dispatch(editForm(form, { removedPhotoIds: [...removedPhotoIds, photo.id] }));
    }
    dispatch(updateForm(form, () => ({ photos })));
    await dispatch(keepDraft(form));
    await workspace.photos.discard([photo]);
  };
