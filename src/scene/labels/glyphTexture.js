import { DataTexture, LinearFilter, RedFormat } from 'three';
import atlas from './generated/glyphAtlas.json';

let pixels = null;

function decodePixels() {
  const binary = atob(atlas.pixelsBase64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < bytes.length; index += 1) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

export function createGlyphTexture() {
  pixels ??= decodePixels();
  const texture = new DataTexture(pixels, atlas.width, atlas.height, RedFormat);
  return Object.assign(texture, {
    minFilter: LinearFilter,
    magFilter: LinearFilter,
    needsUpdate: true,
  });
}
