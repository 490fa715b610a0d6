import { clampZoom, INITIAL_ZOOM, scaleZoom } from './zoom';

test('scaling keeps the focal point in place', () => {
  expect(scaleZoom(INITIAL_ZOOM, 3, { x: 100, y: -20 })).toEqual({ x: -200, y: 40, scale: 3 });
});

test.each([
  [0.5, 1],
  [20, 5],
])('a factor of %d gives a scale of %d', (factor, expectedScale) => {
  expect(scaleZoom(INITIAL_ZOOM, factor, { x: 0, y: 0 }).scale).toBe(expectedScale);
});

test('a drag stops at the edge of the image', () => {
  const zoom = clampZoom({ x: -900, y: 0, scale: 2 }, { width: 400, height: 700 }, 4 / 3);

  expect(zoom).toMatchObject({ x: -200, scale: 2 });
});

test('an axis that fits stays centred', () => {
  const zoom = clampZoom({ x: 0, y: 900, scale: 2 }, { width: 400, height: 700 }, 4 / 3);

  expect(zoom.y).toBe(0);
});
