export const DONUT_SIZE = 188;
export const RING_WIDTH = 28;
export const RING_RADIUS = (DONUT_SIZE - RING_WIDTH) / 2;

const CENTER = DONUT_SIZE / 2;
/** One High among thousands of Lows must still be seen and tapped. */
const LEAST_SHARE = 0.03;
/** A gloved finger that lands just inside the ring means the ring. */
const HOLE_RADIUS = RING_RADIUS - RING_WIDTH;

/** In turns, clockwise from the top. */
export interface Arc<Slice> {
  slice: Slice;
  from: number;
  to: number;
}

export function arcsOf<Slice extends { value: number }>(slices: readonly Slice[]): Arc<Slice>[] {
  const drawn = slices.filter(({ value }) => value > 0);
  const total = drawn.reduce((sum, { value }) => sum + value, 0);
  const shareOf = ({ value }: Slice): number => Math.max(LEAST_SHARE, value / total);
  const whole = drawn.reduce((sum, slice) => sum + shareOf(slice), 0);
  let reached = 0;
  return drawn.map((slice) => ({ slice, from: reached, to: (reached += shareOf(slice) / whole) }));
}

/** Undefined in the hole. */
export function sliceAt<Slice>(arcs: Arc<Slice>[], x: number, y: number): Slice | undefined {
  if (Math.hypot(x - CENTER, y - CENTER) < HOLE_RADIUS) return undefined;
  const turn = (Math.atan2(x - CENTER, CENTER - y) / (2 * Math.PI) + 1) % 1;
  return arcs.find(({ to }) => turn < to)?.slice;
}
