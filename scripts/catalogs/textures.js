const sharp = require('sharp');
const { resolveProjectPath, resolveSourcePath } = require('./files');

function readImage(relativePath) {
  return sharp(resolveSourcePath(`usr/share/${relativePath}`)).removeAlpha();
}

function writeTexture(image, fileName, quality) {
  return image
    .jpeg({ quality, chromaSubsampling: '4:4:4' })
    .toFile(resolveProjectPath(`assets/textures/${fileName}`));
}

async function writeTextures() {
  // The median filter removes residual star images, which would not follow the stars' motion.
  await writeTexture(readImage('stellarium/textures/milkyway.png').median(3), 'milky-way.jpg', 95);
  await writeTexture(readImage('stellarium/textures/moon.png'), 'moon.jpg', 85);
}

module.exports = { writeTextures };
