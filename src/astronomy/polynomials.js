/** Evaluates a power series whose `coefficients` start at degree 0. */
export function evaluatePolynomial(coefficients, x) {
  let value = 0;
  for (let degree = coefficients.length - 1; degree >= 0; degree -= 1) {
    value = value * x + coefficients[degree];
  }
  return value;
}
