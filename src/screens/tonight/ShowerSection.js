import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { formatClockTime, formatDayMonth } from '../../utils/formatTime';
import { formatDirection } from './formatTonight';
import { createShowerEvent } from './model/eventCircumstances';
import { findNextShower } from './model/showers';
import { ROW_PICTURE_SIZE, RowFigures, Section, SectionMessage } from './Section';
import { ShowerPicture } from './ShowerPicture';
import { useOpenSight } from './useOpenSight';

const PEAK_KEYS = { '-1': 'showers.peakPast', 0: 'showers.peakTonight', 1: 'showers.peakAhead' };

function ShowerRow(props) {
  const { t } = useTranslation('tonight');
  const picture = <ShowerPicture size={ROW_PICTURE_SIZE} style={styles.picture} />;
  return <ListRow leading={picture} accessibilityHint={t('openHint')} {...props} />;
}

function ActiveShowerRow({ shower, place }) {
  const { t } = useTranslation('tonight');
  const openSight = useOpenSight();
  const { nightsUntilPeak, limitations, bestView, zhr } = shower;
  const isPeak = nightsUntilPeak === 0;
  const subtitle = (
    <>
      {t(PEAK_KEYS[Math.sign(nightsUntilPeak)], {
        date: formatDayMonth(shower.peakJdUt, place, 'short'),
      })}
      {`\n${t(isPeak ? 'showers.rate' : 'showers.peakRate', { zhr })}`}
      {limitations.map((limitation) => (
        <AppText key={limitation} variant="caption" color="amber">
          {`\n${t(`showers.limitations.${limitation}`)}`}
        </AppText>
      ))}
      {limitations.length === 0 && (
        <AppText variant="caption" color="accentText">{`\n${t('showers.favourable')}`}</AppText>
      )}
    </>
  );
  const radiant = !limitations.includes('belowHorizon') && (
    <RowFigures
      figure={formatDirection(bestView)}
      caption={t('atTime', { time: formatClockTime(bestView.jdUt, place) })}
    />
  );
  return (
    <ShowerRow
      title={shower.name}
      subtitle={subtitle}
      trailing={radiant}
      onPress={() => openSight({ objectIds: [shower.id], view: bestView })}
    />
  );
}

function NextShowerRow({ night }) {
  const { t } = useTranslation('tonight');
  const openSight = useOpenSight();
  const { shower, peakJdUt } = findNextShower(night);
  const peak = t('showers.peakAhead', { date: formatDayMonth(peakJdUt, night.place, 'short') });
  return (
    <ShowerRow
      title={t('showers.next', { name: shower.name })}
      subtitle={`${peak} · ${t('showers.rate', { zhr: shower.zhr })}`}
      onPress={() => openSight(createShowerEvent(shower, peakJdUt, night.place))}
    />
  );
}

export const ShowerSection = memo(function ShowerSection({ summary: { night, showers } }) {
  const { t } = useTranslation('tonight');
  const isEmpty = showers.length === 0;
  return (
    <Section testID="meteor-showers" title={t('showers.title')}>
      <ListCard>
        {showers.map((shower) => (
          <ActiveShowerRow key={shower.id} shower={shower} place={night.place} />
        ))}
        {isEmpty && <SectionMessage>{t('showers.none')}</SectionMessage>}
        {isEmpty && <NextShowerRow night={night} />}
      </ListCard>
    </Section>
  );
});

const styles = StyleSheet.create({ picture: { marginHorizontal: -3 } });
