import { toast } from '@/components/Toast';
import { useI18n } from '@/hooks/useI18n';
import { describeProblem } from '@/i18n/describeProblem';
import { problemOf } from '@/store/command';
import {
  addPhoto,
  photoCount,
  photosInForm,
  removePhoto,
  type FormPhoto,
} from '@/store/formPhotos';
import { useAppDispatch } from '@/store/hooks';
import type { PhotoKind } from '@shared/schema/deficiency';
import { PHOTOS_PER_KIND } from '@shared/schema/limits';

import { useOpenForm } from './FormContext';

interface FormPhotos {
  photos: FormPhoto[];
  /** With the shots that are not ready yet. */
  count: number;
  /** How many of the wanted photos fit. When not all do, it tells the user. */
  roomFor: (wanted: number) => number;
  add: (source: Promise<string>) => void;
  remove: (photo: FormPhoto) => void;
}

export function useFormPhotos(kind: PhotoKind): FormPhotos {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const { form, finding } = useOpenForm();
  const count = photoCount(form, finding, kind);
  const room = Math.max(0, PHOTOS_PER_KIND - count);

  return {
    photos: photosInForm(form, finding, kind),
    count,
    roomFor: (wanted) => {
      if (wanted > room) toast.error(t('photos.limit', { max: PHOTOS_PER_KIND }));
      return Math.min(wanted, room);
    },
    add: (source) =>
      void dispatch(addPhoto(form, kind, source)).catch((error: unknown) =>
        toast.error(describeProblem(t, problemOf(error))),
      ),
    remove: (photo) => void dispatch(removePhoto(form, photo)),
  };
}
