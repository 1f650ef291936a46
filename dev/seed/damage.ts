import type { ComponentType, Priority } from '@shared/schema/deficiency';

import type { Scene } from './pictures/scenes';

export interface Damage {
  scene: Scene;
  componentType: ComponentType;
  /** Whether it is on a frame at one side of the bay, or on a beam level. */
  on: 'frame' | 'level';
  /** How often it is found, relative to the others. */
  frequency: number;
  /** A description and a recommended action, for each priority that it can have. */
  words: Partial<Record<Priority, [string, string]>>;
}

export const DAMAGE: Damage[] = [
  {
    scene: 'dentedUpright',
    componentType: 'upright',
    on: 'frame',
    frequency: 7,
    words: {
      low: ['Shallow dent 400 mm above the floor, 2 mm over 1 m', 'Measure again next inspection'],
      medium: [
        'Bent 7 mm over 1 m, below the first beam',
        'Do not reload once empty; replace the section',
      ],
      high: [
        'Buckled by a truck, 18 mm out of line, flange torn',
        'Unload both bays and replace the frame',
      ],
    },
  },
  {
    scene: 'scrapedUpright',
    componentType: 'upright',
    on: 'frame',
    frequency: 5,
    words: { low: ['Paint scraped to bare steel by a fork; still straight', 'Clean and repaint'] },
  },
  {
    scene: 'rustyUpright',
    componentType: 'upright',
    on: 'frame',
    frequency: 2,
    words: {
      low: ['Surface rust where the floor scrubber passes', 'Brush, prime and repaint'],
      medium: [
        'Flaking rust with pitting around the lowest slots',
        'Have the steel thickness measured',
      ],
    },
  },
  {
    scene: 'dentedBeam',
    componentType: 'beam',
    on: 'level',
    frequency: 7,
    words: {
      low: ['Small fork dent in the lower edge', 'Check again next inspection'],
      medium: ['Lower edge creased over 150 mm by a rising pallet', 'Replace the beam'],
    },
  },
  {
    scene: 'saggingBeam',
    componentType: 'beam',
    on: 'level',
    frequency: 4,
    words: {
      low: [
        'Sags 10 mm under load and recovers when empty',
        'Check the pallet weights on this level',
      ],
      medium: ['Stays 4 mm bowed with the pallets removed', 'Replace the pair of beams'],
      high: [
        'Sags 31 mm at mid-span and does not recover',
        'Unload the bay and replace both beams',
      ],
    },
  },
  {
    scene: 'bentBrace',
    componentType: 'bracing',
    on: 'frame',
    frequency: 3,
    words: {
      low: [
        'Lowest diagonal bowed 6 mm by an overhanging pallet',
        'Keep pallets clear of the frame',
      ],
      medium: ['Diagonal bent 14 mm out of line', 'Replace the brace'],
      high: ['Diagonal folded, with its bolt hole torn', 'Unload both bays and replace the brace'],
    },
  },
  {
    scene: 'liftedBaseplate',
    componentType: 'baseplate',
    on: 'frame',
    frequency: 1,
    words: {
      low: ['One corner curled; the upright still bears fully', 'Check again next inspection'],
      medium: ['Plate bent upward and its shims pushed out', 'Replace the plate and shim it again'],
    },
  },
  {
    scene: 'looseAnchor',
    componentType: 'anchor',
    on: 'frame',
    frequency: 2,
    words: {
      low: ['Nut turns by hand; the second anchor is tight', 'Tighten to the specified torque'],
      medium: [
        'Anchor pulled up, with the slab cracked around it',
        'Set a new anchor in sound concrete',
      ],
    },
  },
  {
    scene: 'crackedConnector',
    componentType: 'beam_connector',
    on: 'level',
    frequency: 2,
    words: {
      high: ['Weld between beam and connector is cracked', 'Unload the bay and replace the beam'],
    },
  },
  {
    scene: 'missingLock',
    componentType: 'safety_lock',
    on: 'level',
    frequency: 3,
    words: {
      medium: ['Safety pin missing; the hooks are still seated', "Fit the manufacturer's pin"],
    },
  },
  {
    scene: 'bentSpacer',
    componentType: 'row_spacer',
    on: 'frame',
    frequency: 1,
    words: {
      low: ['Spacer bowed by a pallet pushed into the flue', 'Replace with the next repairs'],
    },
  },
  {
    scene: 'struckGuard',
    componentType: 'column_guard',
    on: 'frame',
    frequency: 2,
    words: {
      low: ['Guard scuffed and leaning, still clear of the upright', 'Straighten and tighten'],
      medium: ['Guard pushed back against the upright', 'Replace the guard and check behind it'],
    },
  },
  {
    scene: 'tornNotice',
    componentType: 'other',
    on: 'frame',
    frequency: 1,
    words: { low: ['Load notice cracked and hanging by one tie', 'Fit a new notice'] },
  },
];
