import type { ComponentType, Priority } from '../schema/deficiency';

/** Weakest first. */
const REMEDIES = [
  'monitor',
  'correct',
  'tighten',
  'refit',
  'reseat',
  'repair',
  'fit_new',
  'replace',
  'replace_guard',
  'replace_beam',
] as const;
type Remedy = (typeof REMEDIES)[number];

const USUAL = {
  upright: {
    bent: 'repair',
    dented: 'repair',
    torn: 'replace',
    twisted: 'repair',
    corroded: 'repair',
    leaning: 'repair',
  },
  beam: {
    sagging: 'replace_beam',
    bent: 'replace_beam',
    dented: 'replace_beam',
    unseated: 'reseat',
  },
  bracing: { bent: 'replace', missing: 'fit_new', broken_weld: 'replace' },
  baseplate: { twisted: 'repair', torn: 'replace', badly_shimmed: 'correct' },
  anchor: { missing: 'fit_new', loose: 'tighten', sheared: 'replace' },
  beam_connector: { cracked_weld: 'replace_beam', deformed_hooks: 'replace_beam' },
  safety_lock: { missing: 'fit_new', not_engaged: 'fit_new' },
  row_spacer: { bent: 'replace', loose: 'refit', missing: 'fit_new' },
  column_guard: { crushed: 'replace_guard', loose: 'refit', missing: 'replace_guard' },
  other: { load_sign: 'correct', decking: 'correct', pallet: 'correct', floor: 'correct' },
} as const satisfies Record<ComponentType, Record<string, Remedy>>;

export type Damage = { [Type in ComponentType]: keyof (typeof USUAL)[Type] }[ComponentType];

/** Damage that comes in degrees, and is only watched while it is slight. */
const GRADUAL: readonly Damage[] = ['bent', 'dented', 'twisted', 'corroded', 'leaning', 'sagging'];

export const BENDS = ['across', 'along'] as const;
/** Which way an upright is bent, relative to the aisle. */
export type Bend = (typeof BENDS)[number];

export const GAP_MM = { min: 0, max: 500, unit: 'mm' } as const;

export function usualDamage(componentType: ComponentType): Damage[] {
  return Object.keys(USUAL[componentType]) as Damage[];
}

/** The strongest action that any of the damage calls for. */
export function usualRemedy(
  componentType: ComponentType,
  damages: readonly Damage[],
  priority: Priority | null,
): Remedy | undefined {
  const remedies: Partial<Record<Damage, Remedy>> = USUAL[componentType];
  const called = damages.map((damage) => {
    if (priority === 'low' && GRADUAL.includes(damage)) return 'monitor';
    return priority === 'high' && remedies[damage] === 'repair' ? 'replace' : remedies[damage];
  });
  return REMEDIES.findLast((remedy) => called.includes(remedy));
}

/** The gap allowed under a 1 m straightedge (EN 15635), or null for a part that has no such limit. */
export function gapLimitMm(componentType: ComponentType | null, bend: Bend): number | null {
  if (componentType === 'upright') return bend === 'across' ? 3 : 5;
  return componentType === 'bracing' ? 10 : null;
}

/** Only ever a suggestion: the inspector decides. */
export function suggestPriority(
  damages: readonly Damage[],
  gap: { gapMm: number; limitMm: number } | null,
): Priority | null {
  if (damages.includes('torn')) return 'high';
  if (!gap) return null;
  if (gap.gapMm >= 2 * gap.limitMm) return 'high';
  // A small gap says nothing about a part that is missing or has come away.
  if (!damages.every((damage) => GRADUAL.includes(damage))) return null;
  return gap.gapMm > gap.limitMm ? 'medium' : 'low';
}
