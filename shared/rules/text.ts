// With the u flag, the surrogate range matches only halves that lack their partner.
const UNSTORABLE = /[\u0000-\u0008\u000b-\u001f\u007f\ud800-\udfff]/gu;
const ACCENTS = /[\u0300-\u036f]/g;
const SURROGATE_PAIRS = /[\ud800-\udbff][\udc00-\udfff]/g;

/** Drops what PostgreSQL cannot store, so that a stray character never costs a finding. */
export function cleanText(value: string): string {
  return value.replace(UNSTORABLE, '').trim();
}

export function countCharacters(value: string): number {
  return value.replace(SURROGATE_PAIRS, '.').length;
}

/** The form in which text is compared for search: no case, no accents. */
export function foldText(value: string): string {
  return value.normalize('NFD').replace(ACCENTS, '').toLowerCase();
}
