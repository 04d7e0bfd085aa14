function createPlace(name, lat, lon, timeZone) {
  return { id: name.toLowerCase(), name, lat, lon, elevationM: 0, source: 'manual', timeZone };
}

export const AMESBURY = createPlace('Amesbury', 51.18, -1.83, 'Europe/London');
export const BABYLON = createPlace('Babylon', 32.5364, 44.4209, 'Asia/Baghdad');
export const BERLIN = createPlace('Berlin', 52.52, 13.4, 'Europe/Berlin');
export const BURGOS = createPlace('Burgos', 42.34, -3.7, 'Europe/Madrid');
export const DALLAS = createPlace('Dallas', 32.78, -96.8, 'America/Chicago');
export const GREENWICH = createPlace('Greenwich', 51.4769, 0, 'Europe/London');
export const JAMAICA = createPlace('Jamaica', 18.44, -77.2, 'America/Jamaica');
export const KAIFENG = createPlace('Kaifeng', 34.7972, 114.3076, 'Asia/Shanghai');
export const KIRITIMATI = createPlace('Kiritimati', 1.87, -157.43, 'Pacific/Kiritimati');
export const NEW_YORK = createPlace('New York', 40.71, -74.01, 'America/New_York');
export const SYDNEY = createPlace('Sydney', -33.87, 151.21, 'Australia/Sydney');
export const TROMSO = createPlace('Tromsø', 69.65, 18.96, 'Europe/Oslo');

export const FREE_SITE_IDS = ['stonehenge', 'giza', 'chichen-itza', 'machu-picchu', 'angkor-wat'];
