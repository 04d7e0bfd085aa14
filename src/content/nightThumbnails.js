// `npm run thumbnails -- stories.thumbnails` renders these from the scene.
const NIGHT_THUMBNAILS = {
  'assyrian-eclipse': require('../../assets/thumbnails/nights/assyrian-eclipse.jpg'),
  'columbus-eclipse': require('../../assets/thumbnails/nights/columbus-eclipse.jpg'),
  'five-planets': require('../../assets/thumbnails/nights/five-planets.jpg'),
  'great-conjunction': require('../../assets/thumbnails/nights/great-conjunction.jpg'),
  'jupiter-saturn': require('../../assets/thumbnails/nights/jupiter-saturn.jpg'),
  'kepler-star': require('../../assets/thumbnails/nights/kepler-star.jpg'),
  'supernova-1006': require('../../assets/thumbnails/nights/supernova-1006.jpg'),
  'supernova-1054': require('../../assets/thumbnails/nights/supernova-1054.jpg'),
  'thales-eclipse': require('../../assets/thumbnails/nights/thales-eclipse.jpg'),
  'tycho-star': require('../../assets/thumbnails/nights/tycho-star.jpg'),
  'venus-jupiter': require('../../assets/thumbnails/nights/venus-jupiter.jpg'),
};

export function getNightThumbnail(nightId) {
  return NIGHT_THUMBNAILS[nightId];
}
