import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

/** The simulation's only source of chance. */
export function seededDice(seed) {
  const generator = mersenne(seed);
  const between = (min, max) => uniformInt(generator, min, max);
  return {
    between,
    chance: (percent) => between(1, 100) <= percent,
    pick: (items) => (items.length > 0 ? items[between(0, items.length - 1)] : undefined),
    /** Takes `{name: weight}` and gives a name. */
    weighted(weights) {
      let left = between(
        1,
        Object.values(weights).reduce((sum, weight) => sum + weight),
      );
      return Object.keys(weights).find((name) => (left -= weights[name]) <= 0);
    },
    uuid: () =>
      'xxxxxxxx-xxxx-4xxx-axxx-xxxxxxxxxxxx'.replace(/x/g, () => between(0, 15).toString(16)),
  };
}
