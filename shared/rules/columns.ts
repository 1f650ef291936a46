import type { Column, PackedTable } from '../schema/packed';

/** A cell per record, for each field. */
export type Table = Record<string, unknown[]>;

function packColumn(cells: unknown[]): Column {
  const [first] = cells;
  if (cells.every((cell) => cell === first)) return cells.slice(0, 1);
  if (!cells.some((cell) => typeof cell === 'string')) return cells;
  const distinct = new Map<unknown, number>();
  const picks = cells.map((cell) => {
    if (!distinct.has(cell)) distinct.set(cell, distinct.size);
    return distinct.get(cell)!;
  });
  return distinct.size > cells.length / 2 ? cells : { cells: [...distinct.keys()], picks };
}

function haveSameCells(a: unknown[], b: unknown[]): boolean {
  return a === b || a.every((cell, at) => cell === b[at]);
}

export function packTable(table: Table): PackedTable {
  const fields = Object.entries(table);
  const columns: PackedTable['columns'] = {};
  for (const [field, cells] of fields) {
    const [twin] = fields.find(([, other]) => haveSameCells(other, cells))!;
    columns[field] = twin === field ? packColumn(cells) : twin;
  }
  return { count: fields[0]?.[1].length ?? 0, columns };
}

export function unpackTable<Unpacked extends Table>({ count, columns }: PackedTable): Unpacked {
  const table: Table = {};
  for (const field of Object.keys(columns)) {
    const column = columns[field]!;
    if (typeof column === 'string') table[field] = table[column]!;
    else if (!Array.isArray(column)) table[field] = column.picks.map((pick) => column.cells[pick]);
    else table[field] = column.length === count ? column : Array(count).fill(column[0]);
  }
  return table as Unpacked;
}
