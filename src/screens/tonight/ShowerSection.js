import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { PressFeedback } from '../../components/PressFeedback';
import { formatDirection } from '../../utils/formatDirection';
import { formatClockTime, formatDayMonth } from '../../utils/formatTime';
import { joinDetails } from '../../utils/joinDetails';
import { createShowerEvent } from './model/eventCircumstances';
import { findNextShower } from './model/showers';
import { RadiantChart } from './RadiantChart';
import { ShowerPicture } from './ShowerPicture';
import { ROW_PICTURE_SIZE, SightRow } from './SightRow';
import { SectionMessage, TonightSection } from './TonightSection';
import { useOpenSight } from './useOpenSight';

const PEAK_KEYS = { '-1': 'showers.peakPast', 0: 'showers.peakTonight', 1: 'showers.peakAhead' };
const NEAR_PEAK_NIGHT_COUNT = 2;

/** Returns tonight's conditions as { key, color }. */
function listConditions({ limitations, nightsUntilPeak }) {
  if (limitations.length > 0) {
    return limitations.map((name) => ({ key: `showers.limitations.${name}`, color: 'amber' }));
  }
  return Math.abs(nightsUntilPeak) <= NEAR_PEAK_NIGHT_COUNT
    ? [{ key: 'showers.favourable', color: 'accentText' }]
    : [{ key: 'showers.offPeak', color: 'textSecondary' }];
}

function ActiveShowerRow({ shower, place }) {
  const { t } = useTranslation('tonight');
  const { nightsUntilPeak, bestView, zhr } = shower;
  const date = formatDayMonth(shower.peakJdUt, place, 'short');
  const subtitle = (
    <>
      {t(PEAK_KEYS[Math.sign(nightsUntilPeak)], { date })}
      {`\n${t(nightsUntilPeak === 0 ? 'showers.rate' : 'showers.peakRate', { zhr })}`}
      {listConditions(shower).map(({ key, color }) => (
        <AppText key={key} variant="caption" color={color}>{`\n${t(key)}`}</AppText>
      ))}
    </>
  );
  return (
    <SightRow
      sight={{ objectIds: [shower.id], view: bestView }}
      title={shower.name}
      subtitle={subtitle}
      picture={<ShowerPicture size={ROW_PICTURE_SIZE} />}
      figure={bestView.altitudeDeg >= 0 && formatDirection(bestView)}
      caption={t('atTime', { time: formatClockTime(bestView.jdUt, place) })}
    />
  );
}

/** It opens the same view as the shower's row, so screen readers skip it. */
function LeadingShowerChart({ shower: { id, bestView } }) {
  const openSight = useOpenSight();
  return (
    <PressFeedback
      aria-hidden
      testID="radiant-chart"
      tabIndex={-1}
      pressedScale={0.98}
      onPress={() => openSight({ objectIds: [id], view: bestView })}
    >
      <RadiantChart showerId={id} />
    </PressFeedback>
  );
}

function NextShowerRow({ night }) {
  const { t } = useTranslation('tonight');
  const { shower, peakJdUt } = findNextShower(night);
  const peak = t('showers.peakAhead', { date: formatDayMonth(peakJdUt, night.place, 'short') });
  return (
    <SightRow
      sight={createShowerEvent(shower, peakJdUt, night.place)}
      title={t('showers.next', { name: shower.name })}
      subtitle={joinDetails([peak, t('showers.rate', { zhr: shower.zhr })])}
      picture={<ShowerPicture size={ROW_PICTURE_SIZE} />}
    />
  );
}

export const ShowerSection = memo(function ShowerSection({ summary: { night, showers } }) {
  const { t } = useTranslation('tonight');
  const isEmpty = showers.length === 0;
  const hasVisibleShower = !isEmpty && showers[0].visibleIntervals.length > 0;
  return (
    <TonightSection
      testID="meteor-showers"
      title={t('showers.title')}
      caption={!isEmpty && t('showers.caption')}
    >
      <ListCard picture={hasVisibleShower && <LeadingShowerChart shower={showers[0]} />}>
        {showers.map((shower) => (
          <ActiveShowerRow key={shower.id} shower={shower} place={night.place} />
        ))}
        {isEmpty && <SectionMessage>{t('showers.none')}</SectionMessage>}
        {isEmpty && <NextShowerRow night={night} />}
      </ListCard>
    </TonightSection>
  );
});
