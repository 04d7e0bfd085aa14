// Each require runs on first use, so start-up evaluates no layout.
const LAYOUT_LOADERS = {
  stonehenge: () => require('../../assets/monuments/stonehenge.json'),
  newgrange: () => require('../../assets/monuments/newgrange.json'),
  giza: () => require('../../assets/monuments/giza.json'),
  karnak: () => require('../../assets/monuments/karnak.json'),
  'abu-simbel': () => require('../../assets/monuments/abu-simbel.json'),
  'chichen-itza': () => require('../../assets/monuments/chichen-itza.json'),
  'machu-picchu': () => require('../../assets/monuments/machu-picchu.json'),
  'angkor-wat': () => require('../../assets/monuments/angkor-wat.json'),
  'chaco-canyon': () => require('../../assets/monuments/chaco-canyon.json'),
  callanish: () => require('../../assets/monuments/callanish.json'),
  chankillo: () => require('../../assets/monuments/chankillo.json'),
  mnajdra: () => require('../../assets/monuments/mnajdra.json'),
  goseck: () => require('../../assets/monuments/goseck.json'),
  'gobekli-tepe': () => require('../../assets/monuments/gobekli-tepe.json'),
  teotihuacan: () => require('../../assets/monuments/teotihuacan.json'),
  cahokia: () => require('../../assets/monuments/cahokia.json'),
  taosi: () => require('../../assets/monuments/taosi.json'),
  'ahu-akivi': () => require('../../assets/monuments/ahu-akivi.json'),
};

/** Returns the layout of a site (see docs/monuments.md), with the shared definitions. */
export function getMonumentLayout(siteId) {
  const loadLayout = LAYOUT_LOADERS[siteId];
  if (!loadLayout) throw new RangeError(`siteId must name a site, got "${siteId}"`);
  const layout = loadLayout();
  const statues = require('../../assets/monuments/shared/statues.json');
  const fires = require('../../assets/monuments/shared/fires.json');
  return { ...layout, definitions: { ...statues, ...fires, ...layout.definitions } };
}
