import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { findNextPlanet } from '../../astronomy/night/planets';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { PlanetPicture } from '../../components/PlanetPicture';
import { getSkyObject } from '../../content/skyObjects';
import { formatDirection } from '../../utils/formatDirection';
import { formatMagnitude } from '../../utils/formatSky';
import { formatEventTime } from '../../utils/formatTime';
import { formatPass } from './formatTonight';
import { ROW_PICTURE_SIZE, SightRow } from './SightRow';
import { SectionMessage, TonightSection } from './TonightSection';

function PlanetRow({ planet, place }) {
  const { t } = useTranslation('tonight');
  const title = (
    <>
      {getSkyObject(planet.id).name}
      {planet.opticalAid && (
        <AppText variant="small" color="amber" style={styles.opticalAid}>
          {`  ${t(`planets.opticalAids.${planet.opticalAid}`)}`}
        </AppText>
      )}
    </>
  );
  return (
    <SightRow
      sight={{ objectIds: [planet.id], view: planet.bestView }}
      title={title}
      subtitle={formatPass(planet.pass, place)}
      picture={<PlanetPicture planet={planet.id} size={ROW_PICTURE_SIZE} />}
      figure={formatDirection(planet.view)}
      caption={t('planets.magnitude', { magnitude: formatMagnitude(planet.magnitude) })}
    />
  );
}

/** `period` is 'evening' or 'dawn'. */
function PlanetSection({ period, jdUt, listedPlanets, summary }) {
  const { t } = useTranslation('tonight');
  const { place } = summary.night;
  const time = formatEventTime(jdUt, place);

  function formatEmptyMessage() {
    const emptyMessage = t('planets.empty', { time });
    const next = findNextPlanet(summary.planets, jdUt);
    if (!next) return emptyMessage;
    const values = { name: getSkyObject(next.id).name, time: formatEventTime(next.jdUt, place) };
    return `${emptyMessage} ${t('planets.laterPlanet', values)}`;
  }

  return (
    <TonightSection
      testID={`${period}-planets`}
      title={t(`planets.periods.${period}`)}
      caption={listedPlanets.length > 0 && t('positionsAt', { time })}
    >
      <ListCard>
        {listedPlanets.map((planet) => (
          <PlanetRow key={planet.id} planet={planet} place={place} />
        ))}
        {listedPlanets.length === 0 && <SectionMessage>{formatEmptyMessage()}</SectionMessage>}
      </ListCard>
    </TonightSection>
  );
}

export const PlanetSections = memo(function PlanetSections({ summary }) {
  const { t } = useTranslation('tonight');
  const { night, eveningPlanets, dawnPlanets } = summary;
  if (night.isMidnightSun) {
    return (
      <TonightSection title={t('planets.title')}>
        <ListCard>
          <SectionMessage>{t('planets.midnightSun')}</SectionMessage>
        </ListCard>
      </TonightSection>
    );
  }
  return (
    <>
      <PlanetSection
        period="evening"
        jdUt={night.eveningJdUt}
        listedPlanets={eveningPlanets}
        summary={summary}
      />
      <PlanetSection
        period="dawn"
        jdUt={night.dawnJdUt}
        listedPlanets={dawnPlanets}
        summary={summary}
      />
    </>
  );
});

const styles = StyleSheet.create({
  opticalAid: { lineHeight: 20 },
});
