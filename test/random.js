/** Returns a seeded generator (Park–Miller) of uniform numbers in [minimum, maximum). */
export function createRandomGenerator(seed) {
  const MODULUS = 2147483647;
  const MULTIPLIER = 48271;
  let state = (seed * MULTIPLIER) % MODULUS;

  return function getRandomNumber(minimum = 0, maximum = 1) {
    state = (state * MULTIPLIER) % MODULUS;
    return minimum + (state / MODULUS) * (maximum - minimum);
  };
}
