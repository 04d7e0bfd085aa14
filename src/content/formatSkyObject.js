import { i18n } from '../localization/i18n';
import { getConstellation } from './constellations';
import { formatStarDesignation } from './skyObjects';

const t = i18n.getFixedT(null, 'sky', 'info');

export function formatObjectType({ kind, record }, { illuminatedFraction }) {
  const type = t(`types.${kind === 'deepSky' ? record.type : kind}`);
  if (kind === 'moon') {
    return `${type} · ${t('percentLit', { percent: Math.round(100 * illuminatedFraction) })}`;
  }
  if (kind === 'constellation') return `${type} · ${t('meaning', { meaning: record.meaning })}`;
  if (kind === 'star' && record.name) return `${type} · ${formatStarDesignation(record)}`;
  if (!record?.constellationId) return type;
  return t('typeInConstellation', {
    type,
    constellation: getConstellation(record.constellationId).name,
  });
}
