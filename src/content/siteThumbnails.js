// `npm run thumbnails -- sites` renders these from the scene.
const SITE_THUMBNAILS = {
  'abu-simbel': require('../../assets/thumbnails/sites/abu-simbel.jpg'),
  'ahu-akivi': require('../../assets/thumbnails/sites/ahu-akivi.jpg'),
  'angkor-wat': require('../../assets/thumbnails/sites/angkor-wat.jpg'),
  cahokia: require('../../assets/thumbnails/sites/cahokia.jpg'),
  callanish: require('../../assets/thumbnails/sites/callanish.jpg'),
  'chaco-canyon': require('../../assets/thumbnails/sites/chaco-canyon.jpg'),
  chankillo: require('../../assets/thumbnails/sites/chankillo.jpg'),
  'chichen-itza': require('../../assets/thumbnails/sites/chichen-itza.jpg'),
  giza: require('../../assets/thumbnails/sites/giza.jpg'),
  'gobekli-tepe': require('../../assets/thumbnails/sites/gobekli-tepe.jpg'),
  goseck: require('../../assets/thumbnails/sites/goseck.jpg'),
  karnak: require('../../assets/thumbnails/sites/karnak.jpg'),
  'machu-picchu': require('../../assets/thumbnails/sites/machu-picchu.jpg'),
  mnajdra: require('../../assets/thumbnails/sites/mnajdra.jpg'),
  newgrange: require('../../assets/thumbnails/sites/newgrange.jpg'),
  stonehenge: require('../../assets/thumbnails/sites/stonehenge.jpg'),
  taosi: require('../../assets/thumbnails/sites/taosi.jpg'),
  teotihuacan: require('../../assets/thumbnails/sites/teotihuacan.jpg'),
};

export function getSiteThumbnail(siteId) {
  return SITE_THUMBNAILS[siteId];
}
