import { DataTexture, LinearFilter, LinearMipmapLinearFilter, RepeatWrapping } from 'three';

import { computeHash } from '../../content/monuments/hash';

export const NOISE_TEXTURE_SIZE = 128;

/** Returns four channels of white noise. Its mipmaps fade detail that is smaller than a pixel. */
export function createNoiseTexture() {
  const texels = new Uint32Array(NOISE_TEXTURE_SIZE ** 2);
  for (let index = texels.length - 1; index >= 0; index -= 1) {
    texels[index] = computeHash(3, index) * 2 ** 32;
  }
  const bytes = new Uint8Array(texels.buffer);
  return Object.assign(new DataTexture(bytes, NOISE_TEXTURE_SIZE, NOISE_TEXTURE_SIZE), {
    wrapS: RepeatWrapping,
    wrapT: RepeatWrapping,
    magFilter: LinearFilter,
    minFilter: LinearMipmapLinearFilter,
    generateMipmaps: true,
    needsUpdate: true,
  });
}
