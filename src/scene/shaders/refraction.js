/** The GLSL form of astronomy/refraction.js. e2e/sky-shaders.spec.js compares the two. */
export const REFRACTION_GLSL = /* glsl */ `
float computeRefractionDeg(float trueAltitudeDeg) {
  float altitudeDeg = max(trueAltitudeDeg, -1.0);
  float argumentRad = radians(altitudeDeg + 10.3 / (altitudeDeg + 5.11));
  float refractionDeg = (1.02 * cos(argumentRad) / sin(argumentRad) + 0.0019279) / 60.0;
  return refractionDeg * (trueAltitudeDeg + 90.0) / (altitudeDeg + 90.0);
}

// Adds a small tangent step: rebuilding the vector with the GPU's sin and cos would lose arcseconds.
vec3 refractDirection(vec3 direction) {
  float cosAltitude = max(length(direction.xy), 1e-6);
  float refractionRad = radians(computeRefractionDeg(degrees(atan(direction.z, cosAltitude))));
  vec3 upward = vec3(-direction.z * direction.xy / cosAltitude, cosAltitude);
  return normalize(direction + upward * refractionRad);
}
`;
