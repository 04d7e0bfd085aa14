// Regenerates the sky catalogues, textures and glyph atlas. Run download-sources.sh first.
const { writeChartArt } = require('./chartArt');
const { buildCities } = require('./cities');
const { GLOBE_DETAIL, MAP_DETAIL, buildCoastlines } = require('./coastlines');
const { buildConstellations } = require('./constellations');
const { buildDeepSkyObjects } = require('./deepSkyObjects');
const { writeJson } = require('./files');
const { buildGlyphAtlas } = require('./glyphAtlas');
const { writeMilkyWayBand } = require('./milkyWayBand');
const { buildSexagenaryGlyphs } = require('./sexagenaryGlyphs');
const { buildStars, packStars } = require('./stars');
const { writeTextures } = require('./textures');

const stars = buildStars();
writeJson('src/content/generated/stars.json', packStars(stars));
writeJson('src/content/generated/constellations.json', buildConstellations(stars));
writeJson('src/content/generated/deepSkyObjects.json', buildDeepSkyObjects());
writeJson('src/content/generated/cities.json', buildCities());
writeJson('src/content/generated/coastlines.json', buildCoastlines(GLOBE_DETAIL));
writeJson('src/content/generated/mapCoastlines.json', buildCoastlines(MAP_DETAIL));
writeJson('src/content/generated/sexagenaryGlyphs.json', buildSexagenaryGlyphs());
writeTextures().then(writeChartArt).then(writeMilkyWayBand);
buildGlyphAtlas().then((atlas) => writeJson('src/scene/labels/generated/glyphAtlas.json', atlas));
