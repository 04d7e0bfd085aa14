/** Declares the light that reaches a surface, in linear RGB. lighting.js sets the uniforms. */
export const SURFACE_LIGHTING_GLSL = /* glsl */ `
  uniform vec3 lightDirection;
  uniform vec3 directColor;
  uniform vec3 skylightColor;
  uniform vec3 glowDirection;
  uniform vec3 glowColor;
  uniform vec3 groundAlbedo;
  uniform float backlight;
  uniform vec3 firePosition;
  uniform vec3 fireColor;
  // 0 if the site has no fire.
  uniform float fireRangeM;

  const vec3 INTERIOR_LIGHT = vec3(0.022, 0.022, 0.03);

  vec3 computeIrradiance(vec3 viewDirection, vec3 normal, float levelness, float directVisibility, float skyVisibility) {
    // Grass and grit stand upright, so level ground catches more of a low Sun than a plane does.
    float grazing = 0.3 * levelness * (1.0 - lightDirection.z);
    vec3 direct = directColor * max(dot(normal, lightDirection) + grazing, 0.0);
    vec3 groundLight = groundAlbedo * (skylightColor + directColor * (0.1 + 0.7 * max(lightDirection.z, 0.0)));
    // The fixed horizontal gradient keeps adjacent faces distinct under a uniform night sky.
    vec3 ambient = skylightColor * (0.72 + dot(normal, vec3(0.27, -0.16, 0.3)))
      + groundLight * 0.5 * (1.0 - normal.z)
      + glowColor * max(0.36 + 0.64 * dot(normal, glowDirection), 0.14);
    vec3 bounce = (0.14 * skylightColor + 0.06 * directColor + INTERIOR_LIGHT) * (0.65 - 0.6 * dot(normal, viewDirection) + 0.3 * normal.z);
    // Facing a low Sun, the eye adapts to the sky and shaded upright faces become silhouettes.
    float adaptation = 1.0 - backlight * (1.0 - 0.7 * levelness) * smoothstep(0.1, 0.9, dot(viewDirection, glowDirection));
    return direct * directVisibility + adaptation * mix(bounce, ambient, skyVisibility);
  }

  // Returns the light that is scattered forward: through grass blades, and around rough edges.
  vec3 computeSheen(vec3 viewDirection, vec3 normal, float levelness, float directVisibility, float skyVisibility) {
    float rim = (1.0 - levelness) * pow(1.0 - min(abs(dot(normal, viewDirection)), 1.0), 2.5);
    float directPhase = pow(max(dot(viewDirection, lightDirection), 0.0), 4.0);
    float glowPhase = pow(max(dot(viewDirection, glowDirection), 0.0), 2.0);
    return directColor * directVisibility * directPhase * (vec3(0.3, 0.22, 0.2) * levelness + 0.4 * rim)
      + glowColor * skyVisibility * glowPhase * (0.04 * levelness + 0.34 * rim);
  }

  // The fire casts no shadows, so its light ends at fireRangeM, the wall that surrounds it.
  vec3 computeFirelight(vec3 surfaceToFire, vec3 normal) {
    float distanceM = length(surfaceToFire);
    if (distanceM >= fireRangeM) return vec3(0.0);
    float fraction = distanceM / fireRangeM;
    float falloff = (1.0 - smoothstep(0.75, 1.0, fraction)) / (0.12 + 1.6 * fraction * fraction);
    return fireColor * falloff * max(0.1 + 0.9 * dot(normal, surfaceToFire / distanceM), 0.0);
  }

  // Returns the lit smoke around the fire, in display RGB.
  vec3 computeFireHalo(vec3 eyeToFire, vec3 viewDirection, float distanceM) {
    if (fireRangeM == 0.0) return vec3(0.0);
    vec3 miss = (eyeToFire - viewDirection * clamp(dot(eyeToFire, viewDirection), 0.0, distanceM)) / fireRangeM;
    return 0.28 * fireColor * smoothstep(2.0, 12.0, length(eyeToFire)) / (1.0 + 420.0 * dot(miss, miss));
  }
`;
