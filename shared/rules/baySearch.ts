import type { RackRow } from '../schema/layout';
import { memoByIdentity } from './memo';
import { foldText } from './text';

export interface BayAddress {
  row: RackRow;
  bay: number;
}

export interface BayMatches {
  bays: BayAddress[];
  /** Rows whose code starts with what was typed. */
  rows: RackRow[];
  /** The bay, when the text can mean nothing else. */
  certain: BayAddress | undefined;
}

const RUNS = /\d+|[^\d\s\-–—_.,:/]+/g;
const NUMBER = /^\d+$/;
/** A location's code goes on with its level and position. */
const MOST_NUMBERS_AFTER_ROW = 3;

const runsOf = (text: string): string[] => foldText(text).match(RUNS) ?? [];
const unpadded = (run: string): string => run.replace(/^0+(?=\d)/, '');
const plainCode = (runs: string[]): string => runs.map(unpadded).join(' ');
const runsOfRow = memoByIdentity((row: RackRow) => runsOf(row.code));

/** What follows the row's code, even with no separator between: `r0103` is R01 and then 03. */
function afterRowCode(typed: string[], code: string[]): string[] {
  const head = typed.slice(0, code.length);
  if (plainCode(head) === plainCode(code)) return typed.slice(code.length);
  const last = code[code.length - 1] ?? '';
  const joined = head[code.length - 1] ?? '';
  const written = [last, unpadded(last)].find((digits) => joined.startsWith(digits));
  if (!written || plainCode(head.slice(0, -1)) !== plainCode(code.slice(0, -1))) return [];
  return [joined.slice(written.length), ...typed.slice(code.length)];
}

/** Reads `a3`, `A-03`, `a 3` or a whole location code. `r112` may be R1-12 or R11-02. */
export function searchBays(rows: readonly RackRow[], text: string): BayMatches {
  const typed = runsOf(text);
  const readings = rows.flatMap((row) => {
    const rest = afterRowCode(typed, runsOfRow(row));
    const bay = Number(rest[0]);
    const isCode = rest.length <= MOST_NUMBERS_AFTER_ROW && rest.every((run) => NUMBER.test(run));
    return isCode && bay >= 1 && bay <= row.bayCount ? [{ address: { row, bay }, rest }] : [];
  });
  const bayCodes = readings.filter(({ rest }) => rest.length === 1);
  const bays = (bayCodes.length > 0 ? bayCodes : readings).map(({ address }) => address);

  const wanted = plainCode(typed);
  const begun = rows.filter(
    (row) =>
      plainCode(runsOfRow(row)).startsWith(wanted) ||
      runsOfRow(row).join(' ').startsWith(typed.join(' ')),
  );
  const namesRow = begun.some((row) => plainCode(runsOfRow(row)) === wanted);
  return { bays, rows: begun, certain: bays.length === 1 && !namesRow ? bays[0] : undefined };
}

/** The next or previous bay on the walk, which goes on into the neighbouring row. */
export function adjacentBay(
  rows: readonly RackRow[],
  { row, bay }: BayAddress,
  step: 1 | -1,
): BayAddress | undefined {
  if (bay + step >= 1 && bay + step <= row.bayCount) return { row, bay: bay + step };
  const next = rows[rows.findIndex(({ id }) => id === row.id) + step];
  return next && { row: next, bay: step === 1 ? 1 : next.bayCount };
}
