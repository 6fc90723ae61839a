import { findSegmentIndex, layOutBars, layOutSegments } from '../chartGeometry';

test('scales bar heights to the largest value', () => {
  const { bars } = layOutBars([50, 100], 100, 102);

  expect(bars.map(bar => bar.height)).toEqual([50, 100]);
});

test('draws a zero as a sliver on the baseline', () => {
  const { bars } = layOutBars([0, 100], 100, 102);

  expect(bars[0]).toMatchObject({ y: 100, height: 2 });
});

test('hangs a negative value below the baseline', () => {
  const { bars, baseline } = layOutBars([75, -25], 100, 102);

  expect(baseline).toBe(77);
  expect(bars[1]).toMatchObject({ y: 77, height: 25 });
});

test('puts the baseline at the top when every value is negative', () => {
  expect(layOutBars([-10, -40], 100, 102).baseline).toBe(2);
});

test('starts each ring segment where the previous one ends', () => {
  expect(layOutSegments([75, 25])).toEqual([
    { start: 0, length: 0.75 },
    { start: 0.75, length: 0.25 },
  ]);
});

test.each([
  [10, -40, 0],
  [10, 40, 0],
  [-40, 10, 1],
  [-10, -40, 2],
])('finds the ring segment at x=%i, y=%i', (x, y, expectedIndex) => {
  expect(findSegmentIndex(layOutSegments([50, 25, 25]), x, y)).toBe(expectedIndex);
});
