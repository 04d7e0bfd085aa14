import { findRoot } from './findRoot';

test('finds the root of a strongly curved function', () => {
  expect(findRoot((x) => Math.exp(x) - 2, -5, 5, 1e-10)).toBeCloseTo(Math.LN2, 9);
});

test.each([0, 1])('finds a root on the bound %i', (root) => {
  expect(findRoot((x) => x - root, 0, 1, 1e-10)).toBe(root);
});

test('returns null without a sign change', () => {
  expect(findRoot((x) => x * x + 1, -1, 1, 1e-10)).toBeNull();
});

test('does not stop at a bound where the function is nearly zero and flat', () => {
  expect(findRoot((x) => 1e-8 - (x - 1) ** 2, 0, 1, 1e-6)).toBeCloseTo(0.9999, 5);
});
