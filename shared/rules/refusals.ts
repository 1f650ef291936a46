import { MAX_PHOTOS_PER_DEFICIENCY, MAX_ROWS_PER_SITE } from '../schema/limits';

/** Why an operation can be rejected. The app words each code in the user's language. */
export const REFUSALS = {
  invalid: 'The change is not valid',
  not_found: 'What this change belongs to does not exist',
  id_taken: 'This id is already in use',
  forbidden: 'Your role does not allow this change',
  site_forbidden: 'You do not have access to this site',
  has_unresolved: 'Resolve or move its deficiencies first',
  row_code_taken: 'Another row already has this code',
  row_outside_site: 'A row would lie outside the site',
  too_many_rows: `A site holds up to ${MAX_ROWS_PER_SITE} rows`,
  too_many_photos: `A deficiency holds up to ${MAX_PHOTOS_PER_DEFICIENCY} photos`,
  status_not_allowed: 'The status cannot change this way',
  deficiency_closed: 'Reopen the deficiency first',
  repair_photo_required: 'A photo of the repair is required',
  reason_required: 'A reason is required',
  skip_reason_required: 'A reason is required for the bays that were not checked',
  inspection_completed: 'The inspection is already completed',
  held_back: 'It depends on an earlier change that was rejected',
} as const;
export type RefusalCode = keyof typeof REFUSALS;

export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string = REFUSALS[code],
  ) {
    super(message);
  }
}
