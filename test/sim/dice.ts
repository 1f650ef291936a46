import { createDice } from '../../dev/seed/dice';

/** The simulation's only source of chance. */
export function seededDice(seed) {
  const { between, chance, pick } = createDice(seed);
  return {
    between,
    chance,
    pick: (items) => (items.length > 0 ? pick(items) : undefined),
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
