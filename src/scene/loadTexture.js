import { LinearFilter, RepeatWrapping, TextureLoader } from 'three';

/** Loads a bundled equirectangular image. Until `onLoad` is called, the texture samples black. */
export function loadTexture(source, onLoad, { hasMipmaps }) {
  // Metro resolves an image to an asset id on a phone, where fiber's loader takes it, and to
  // { uri } in a browser.
  const texture = new TextureLoader().load(source.uri ?? source, onLoad);
  texture.wrapS = RepeatWrapping;
  texture.generateMipmaps = hasMipmaps;
  if (!hasMipmaps) texture.minFilter = LinearFilter;
  return texture;
}
