import { COMPONENT_TYPES, type ComponentType } from '../schema/deficiency';
import type { RackRow } from '../schema/layout';
import { searchBays } from './baySearch';
import { normalizeSearchText, type FindingEntry } from './findingEntry';
import { rowKeyOf } from './ids';

const WORDS = /[^\s\-–—_/·]+/g;
const NUMBER = /^\d+$/;
/** `A-0` is on its way to `A-03`, and should not empty the list meanwhile. */
const UNFINISHED_NUMBER = /(\D)0$/;
const MOST_WORDS_IN_BAY_CODE = 4;

export interface Vocabulary {
  rows: readonly RackRow[];
  /** In the user's language. */
  nameOf(component: ComponentType): string;
}

type Test = (entry: FindingEntry) => boolean;

function wordTest(word: string, { rows, nameOf }: Vocabulary): Test {
  const begun = /^[.,:]+$/.test(word) ? [] : searchBays(rows, word).rows;
  // Nearly every text holds a given letter, so one that names a row means the row.
  const lettered = begun.filter(({ code }) => word.length === 1 && code.length === 1);
  const rowKeys = new Set((lettered.length > 0 ? lettered : begun).map(({ id }) => rowKeyOf(id)));
  if (lettered.length > 0) return ({ rowKey }) => rowKeys.has(rowKey);

  const isNamed = COMPONENT_TYPES.map((type) => normalizeSearchText(nameOf(type)).includes(word));
  return (entry) =>
    isNamed[entry.componentIndex] || rowKeys.has(entry.rowKey) || entry.searchText.includes(word);
}

/** The first location code among the words, and the words around it. */
function readCode(
  words: string[],
  rows: readonly RackRow[],
): { test: Test; others: string[] } | null {
  for (let end = 1; end <= words.length; end += 1) {
    if (!/\d$/.test(words[end - 1]!)) continue;
    for (let start = Math.max(0, end - MOST_WORDS_IN_BAY_CODE); start < end; start += 1) {
      const found = searchBays(rows, words.slice(start, end).join(' '));
      // Where there is a row R12, `r12` is not bay 2 of R1.
      if (found.bays.length === 0 || found.rows.length > 0) continue;

      const bays = new Map(found.bays.map(({ row, bay }) => [rowKeyOf(row.id), bay]));
      const after = words.slice(end);
      const takeNumber = (): number => (NUMBER.test(after[0] ?? '') ? Number(after.shift()) : 0);
      const [level, position] = [takeNumber(), takeNumber()];
      const matchesLocation: Test = (entry) =>
        bays.has(entry.rowKey) &&
        bays.get(entry.rowKey) === entry.place.bay &&
        (!level || level === entry.place.level) &&
        (!position || position === entry.place.position);
      // `M12` is a bay of row M, but also a bolt.
      const asText = words.slice(start, words.length - after.length).join(' ');
      const test: Test = (entry) => matchesLocation(entry) || entry.searchText.includes(asText);
      return { test, others: [...words.slice(0, start), ...after] };
    }
  }
  return null;
}

/**
 * Keeps the findings whose description or action holds the phrase, and those that fit each of its
 * parts: a location code as people type it (`a3`, `A-03-2`), a row, a component, or any word.
 */
export function searchFindings(
  entries: readonly FindingEntry[],
  typed: string,
  vocabulary: Vocabulary,
): readonly FindingEntry[] {
  const phrase = normalizeSearchText(typed).trim();
  const words = phrase.replace(UNFINISHED_NUMBER, '$1').match(WORDS);
  if (!words) return entries;

  const code = readCode(words, vocabulary.rows);
  const tests = (code?.others ?? words).map((word) => wordTest(word, vocabulary));
  if (code) tests.unshift(code.test);
  const isPhrase = words.length > 1;
  return entries.filter(
    (entry) =>
      tests.every((test) => test(entry)) || (isPhrase && entry.searchText.includes(phrase)),
  );
}
