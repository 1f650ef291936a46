import { describe, expect, test } from 'vitest';

import { bayShapes } from '@/screens/layout/bayShapes';
import {
  anticipated,
  fitCamera,
  hasOutgrown,
  panned,
  sheetOf,
  zoomed,
} from '@/screens/layout/camera';
import { bayAt } from '@/screens/layout/hitTest';
import { placeRows } from '@/screens/layout/planRows';
import { rowLabels } from '@/screens/layout/rowLabels';
import { overlap, parallelRows } from '@shared/rules/rowBlock';

const view = { width: 1000, height: 600 };
const stage = { view, site: { width: 90, height: 100 } };
const fitted = fitCamera(view, { x: 0, y: 0, ...stage.site });
const first = { code: 'A', x: 4, y: 2, lengthM: 81, depthM: 1.1, rotationDeg: 0, bayCount: 30 };
const rows = parallelRows(first, { rowCount: 34, backToBack: true, aisleM: 3 });
const entries = rows.map((row) => ({ row }));
const draw = (shown, camera) => bayShapes(placeRows(shown, camera, view), sheetOf(view), true);
const boxCount = (shapes, tone) => shapes.tones.get(tone).boxes.split('M').length - 1;

describe('the camera', () => {
  test('cannot lose the site', () => {
    const { x, y, scale } = panned(stage, fitted, 1e6, -1e6);
    expect(x).toBeLessThan(view.width);
    expect(y + stage.site.height * scale).toBeGreaterThan(0);
  });

  test('asks for a new drawing only when the edge of the old one would show', () => {
    const close = zoomed(stage, fitted, 10, { x: 500, y: 300 });
    expect(hasOutgrown(stage, close, panned(stage, close, 200, 100))).toBe(false);
    expect(hasOutgrown(stage, close, panned(stage, close, 300, 0))).toBe(true);
    expect(hasOutgrown(stage, fitted, panned(stage, fitted, 300, 0))).toBe(false);
  });

  test.each([0.3, 1, 3])('is covered by a sheet drawn ahead of it, at a zoom of %d', (factor) => {
    const drawn = zoomed(stage, fitted, 5, { x: 500, y: 300 });
    const live = zoomed(stage, panned(stage, drawn, 700, -400), factor, { x: 100, y: 100 });
    expect(hasOutgrown(stage, drawn, live)).toBe(true);
    expect(hasOutgrown(stage, anticipated(view, drawn, live), live)).toBe(false);
  });
});

describe('a tap', () => {
  const camera = { x: 0, y: 0, scale: 10 };

  test('in the aisle means the nearest bay, and on open floor none', () => {
    expect(bayAt(rows, camera, { x: 100, y: 50 })).toEqual({ row: rows[1], bay: 3 });
    expect(bayAt(rows, camera, { x: 900, y: 50 })).toBeUndefined();
  });

  test('counts the bays of a turned row from the top', () => {
    expect(bayAt([{ ...first, rotationDeg: 90 }], camera, { x: 45, y: 60 }).bay).toBe(2);
  });
});

describe('the drawing', () => {
  test('leaves out bays that are far from the view', () => {
    const shapes = draw(entries, { x: -2000, y: -2000, scale: 80 });
    expect(boxCount(shapes, 'neutral')).toBeGreaterThan(20);
    expect(boxCount(shapes, 'neutral')).toBeLessThan(60);
  });

  test('keeps a High bay in sight when bays are smaller than a point', () => {
    const entry = { row: first, worst: new Map([[7, 'high']]) };
    const shapes = draw([entry], { x: 0, y: 0, scale: 0.2 });
    expect(shapes.tones.get('high').boxes).toMatch(/^M\d+ \d+h1v1h-1z$/);
    expect(boxCount(shapes, 'neutral')).toBe(2);
  });

  test('labels both rows of every pair on a tablet', () => {
    expect(rowLabels(placeRows(entries, fitted, view))).toHaveLength(rows.length);
  });

  test.each([1, 3, 3.5, 4, 5, 9, 30])(
    'keeps labels apart and at their rows at scale %d',
    (scale) => {
      const labels = rowLabels(placeRows(entries, { x: 50, y: 0, scale }, view));
      expect(labels.length).toBeGreaterThan(1);
      for (const label of labels) {
        const row = rows.find(({ code }) => code === label.code);
        const drift = label.y + label.height / 2 - (row.y + row.depthM / 2) * scale;
        expect(Math.abs(drift)).toBeLessThan(4.5);
        expect(labels.filter((other) => overlap(other, label))).toEqual([label]);
      }
    },
  );
});
