import type { Column, PackedTable } from '../schema/packed';

/** A cell per record, for each field. */
export type Table = Record<string, unknown[]>;
export type Columns<Item> = { [Field in keyof Item]: Item[Field][] };

/** Returns a single cell if all `cells` are equal. */
export function collapseCells<Cell>(cells: Cell[]): Cell[] {
  const [first] = cells;
  return cells.every((cell) => cell === first) ? cells.slice(0, 1) : cells;
}

export function expandCells<Cell>(cells: Cell[], count: number): Cell[] {
  return cells.length === count ? cells : Array(count).fill(cells[0]);
}

/** Repeats each of `cells` by the count at its index. */
export function repeatCells<Cell>(cells: Cell[], counts: number[]): Cell[] {
  const repeated: Cell[] = [];
  for (let index = 0; index < cells.length; index += 1) {
    for (let count = counts[index]!; count > 0; count -= 1) repeated.push(cells[index]!);
  }
  return repeated;
}

function packColumn(cells: unknown[]): Column {
  const collapsed = collapseCells(cells);
  if (collapsed !== cells || !cells.some((cell) => typeof cell === 'string')) return collapsed;
  const indexByValue = new Map<unknown, number>();
  const indexes: number[] = [];
  for (const cell of cells) {
    let index = indexByValue.get(cell);
    if (index === undefined) {
      index = indexByValue.size;
      if (index >= cells.length / 2) return cells;
      indexByValue.set(cell, index);
    }
    indexes.push(index);
  }
  return { values: [...indexByValue.keys()], indexes };
}

function haveSameCells(a: unknown[], b: unknown[]): boolean {
  return a === b || a.every((cell, index) => cell === b[index]);
}

export function packTable(table: Table): PackedTable {
  const fields = Object.entries(table);
  const columns: PackedTable['columns'] = {};
  for (const [field, cells] of fields) {
    const [firstEqualField] = fields.find(([, other]) => haveSameCells(other, cells))!;
    columns[field] = firstEqualField === field ? packColumn(cells) : firstEqualField;
  }
  return { count: fields[0]?.[1].length ?? 0, columns };
}

export function unpackTable<Unpacked extends Table>({ count, columns }: PackedTable): Unpacked {
  const table: Table = {};
  for (const [field, column] of Object.entries(columns)) {
    if (typeof column === 'string') table[field] = table[column]!;
    else if (Array.isArray(column)) table[field] = expandCells(column, count);
    else table[field] = column.indexes.map((index) => column.values[index]);
  }
  return table as Unpacked;
}
