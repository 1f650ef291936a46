/** Where on a bay a component is, stored as `level:2 side:left` so that any language can show it. */
export interface ComponentPosition {
  level?: number;
  side?: 'left' | 'right';
  face?: 'front' | 'rear';
  /** The pallet position on the level. */
  pallet?: number;
}

const PARTS = ['level', 'side', 'face', 'pallet'] as const;
const STORED =
  /^(?:level:(\d+) ?)?(?:side:(left|right) ?)?(?:face:(front|rear) ?)?(?:pallet:(\d))?$/;

export function formatPosition(position: ComponentPosition): string {
  return PARTS.filter((part) => position[part])
    .map((part) => `${part}:${position[part]}`)
    .join(' ');
}

/** Null for free text, which the API accepts too and which is shown as it was written. */
export function parsePosition(stored: string): ComponentPosition | null {
  const match = STORED.exec(stored);
  if (!match) return null;
  const [, level, side, face, pallet] = match;
  return {
    ...(level && { level: Number(level) }),
    ...(side && { side: side as ComponentPosition['side'] }),
    ...(face && { face: face as ComponentPosition['face'] }),
    ...(pallet && { pallet: Number(pallet) }),
  };
}

/** The steps to the neighbouring bays on the sides that a position names, even in free text. */
export function sideSteps(stored: string): number[] {
  return [...(/\bleft\b/i.test(stored) ? [-1] : []), ...(/\bright\b/i.test(stored) ? [1] : [])];
}
