/** Returns a repeatable pseudo-random number in [0, 1) for a pair of integers. */
export function computeHash(seed, index) {
  let bits = Math.imul(seed, 0x9e3779b1) ^ Math.imul(index + 1, 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 15), 0x2c1b3c6d);
  bits = Math.imul(bits ^ (bits >>> 12), 0x297a2d39);
  return ((bits ^ (bits >>> 15)) >>> 0) / 0x100000000;
}

/** Returns a repeatable pseudo-random number in [-1, 1) for a pair of integers. */
export function computeSignedHash(seed, index) {
  return 2 * computeHash(seed, index) - 1;
}
