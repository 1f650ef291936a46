import { expect, test } from 'vitest';

import { measureElevation } from '@/screens/bay/elevationGeometry';
import { layOutMarkers, MAX_MARKERS_PER_PART } from '@/screens/bay/markerLayout';
import { findFinding } from '@shared/rules/siteData';

import { ledger } from '../rules/ledger';

const rack = measureElevation(342, 5, 2);

function createUprightFindings(componentPositions) {
  const book = ledger();
  return componentPositions
    .map((componentPosition) => book.record(1, { componentType: 'upright', componentPosition }))
    .map((id) => findFinding(book.data, id));
}

test('markers on the same part do not cover each other', () => {
  const [first, second] = layOutMarkers(rack, createUprightFindings(['side:left', 'side:left']));

  expect(second.x).toBeGreaterThan(first.x);
});

test('a part with too many findings marks the first ones, and other parts keep theirs', () => {
  const findings = createUprightFindings([...Array(20).fill('side:left'), 'side:right']);

  const markedFindings = layOutMarkers(rack, findings).map(({ finding }) => finding);

  expect(markedFindings).toEqual([...findings.slice(0, MAX_MARKERS_PER_PART), findings.at(-1)]);
});
