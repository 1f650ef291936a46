import { useState } from 'react';

import { haptics } from '@/components/haptics';
import { useAction } from '@/hooks/useAction';
import { useI18n } from '@/hooks/useI18n';
import { editRow } from '@/store/layout';
import type { RackRow } from '@shared/schema/layout';

import type { Point } from './camera';

type Placement = Pick<RackRow, 'x' | 'y' | 'rotationDeg'>;

export interface RowMoves {
  drop(metres: Point): void;
  rotate(): void;
  /** Undefined when this row has no move to take back. */
  undo: (() => void) | undefined;
  error: string | null;
  /** Call when another row is selected. */
  forget(): void;
}

/** A drag across the plan is no finer than this. */
const toDecimetre = (metres: number): number => Math.round(metres * 10) / 10;

/** Moves that save at once, and can be taken back one by one. */
export function useRowMoves(row: RackRow | undefined): RowMoves {
  const { t } = useI18n();
  const { run, error, clearError } = useAction();
  const [earlier, setEarlier] = useState<Placement[]>([]);
  const [isPastOrigin, setPastOrigin] = useState(false);

  const move = (change: (from: RackRow) => Partial<Placement>, history?: Placement[]): void => {
    if (!row) return;
    const from = { x: row.x, y: row.y, rotationDeg: row.rotationDeg };
    const to = { ...from, ...change(row) };
    setPastOrigin(to.x < 0 || to.y < 0);
    if (to.x < 0 || to.y < 0) return;
    void run(editRow(row, to), () => {
      haptics.success();
      setEarlier(history ?? [from, ...earlier]);
    });
  };
  const [latest, ...older] = earlier;

  return {
    drop: (by) => move(({ x, y }) => ({ x: toDecimetre(x + by.x), y: toDecimetre(y + by.y) })),
    rotate: () => move(({ rotationDeg }) => ({ rotationDeg: rotationDeg === 0 ? 90 : 0 })),
    undo: latest && (() => move(() => latest, older)),
    error: isPastOrigin ? t('problems.refusal.row_outside_site') : error,
    forget() {
      clearError();
      setPastOrigin(false);
      setEarlier([]);
    },
  };
}
