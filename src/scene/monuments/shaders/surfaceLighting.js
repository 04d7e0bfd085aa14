/** Declares the light that reaches a surface, in linear RGB. lighting.js sets the uniforms. */
export const SURFACE_LIGHTING_GLSL = /* glsl */ `
  uniform vec3 uLightDirection;
  uniform vec3 uDirectColor;
  uniform vec3 uSkylightColor;
  uniform vec3 uGlowDirection;
  uniform vec3 uGlowColor;
  uniform vec3 uGroundAlbedo;
  uniform float uBacklight;
  uniform vec3 uFirePosition;
  uniform vec3 uFireColor;
  // 0 if the site has no fire.
  uniform float uFireRangeM;

  const vec3 INTERIOR_LIGHT = vec3(0.022, 0.022, 0.03);

  vec3 computeIrradiance(vec3 viewDirection, vec3 normal, float levelness, float directVisibility, float skyVisibility) {
    // Grass and grit stand upright, so level ground catches more of a low Sun than a plane does.
    float grazing = 0.3 * levelness * (1.0 - uLightDirection.z);
    vec3 direct = uDirectColor * max(dot(normal, uLightDirection) + grazing, 0.0);
    vec3 groundLight = uGroundAlbedo * (uSkylightColor + uDirectColor * (0.1 + 0.7 * max(uLightDirection.z, 0.0)));
    // The fixed horizontal gradient keeps adjacent faces distinct under a uniform night sky.
    vec3 ambient = uSkylightColor * (0.72 + dot(normal, vec3(0.27, -0.16, 0.3)))
      + groundLight * 0.5 * (1.0 - normal.z)
      + uGlowColor * max(0.36 + 0.64 * dot(normal, uGlowDirection), 0.14);
    vec3 bounce = (0.14 * uSkylightColor + 0.06 * uDirectColor + INTERIOR_LIGHT) * (0.65 - 0.6 * dot(normal, viewDirection) + 0.3 * normal.z);
    // Facing a low Sun, the eye adapts to the sky and shaded upright faces become silhouettes.
    float adaptation = 1.0 - uBacklight * (1.0 - 0.7 * levelness) * smoothstep(0.1, 0.9, dot(viewDirection, uGlowDirection));
    return direct * directVisibility + adaptation * mix(bounce, ambient, skyVisibility);
  }

  // Returns the light that is scattered forward: through grass blades, and around rough edges.
  vec3 computeSheen(vec3 viewDirection, vec3 normal, float levelness, float directVisibility, float skyVisibility) {
    float rim = (1.0 - levelness) * pow(1.0 - min(abs(dot(normal, viewDirection)), 1.0), 2.5);
    float directPhase = pow(max(dot(viewDirection, uLightDirection), 0.0), 4.0);
    float glowPhase = pow(max(dot(viewDirection, uGlowDirection), 0.0), 2.0);
    return uDirectColor * directVisibility * directPhase * (vec3(0.3, 0.22, 0.2) * levelness + 0.4 * rim)
      + uGlowColor * skyVisibility * glowPhase * (0.04 * levelness + 0.34 * rim);
  }

  // The fire casts no shadows, so its light ends at uFireRangeM, the wall that surrounds it.
  vec3 computeFirelight(vec3 surfaceToFire, vec3 normal) {
    float distanceM = length(surfaceToFire);
    if (distanceM >= uFireRangeM) return vec3(0.0);
    float fraction = distanceM / uFireRangeM;
    float falloff = (1.0 - smoothstep(0.75, 1.0, fraction)) / (0.12 + 1.6 * fraction * fraction);
    return uFireColor * falloff * max(0.1 + 0.9 * dot(normal, surfaceToFire / distanceM), 0.0);
  }

  // Returns the lit smoke around the fire, in display RGB.
  vec3 computeFireHalo(vec3 eyeToFire, vec3 viewDirection, float distanceM) {
    if (uFireRangeM == 0.0) return vec3(0.0);
    vec3 miss = (eyeToFire - viewDirection * clamp(dot(eyeToFire, viewDirection), 0.0, distanceM)) / uFireRangeM;
    return 0.28 * uFireColor * smoothstep(2.0, 12.0, length(eyeToFire)) / (1.0 + 420.0 * dot(miss, miss));
  }
`;
