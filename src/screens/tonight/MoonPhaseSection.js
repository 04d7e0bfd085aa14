import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { listNextMoonPhases } from '../../astronomy/night/moon';
import { computePhaseAppearance } from '../../astronomy/phaseAppearance';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { MoonDisc } from '../../components/MoonDisc';
import { PressFeedback } from '../../components/PressFeedback';
import { findBodyViewOnDate } from '../../content/bodyView';
import { formatMoonPhase } from '../../utils/formatMoonPhase';
import { formatDayMonth } from '../../utils/formatTime';
import { TonightSection } from './TonightSection';
import { useOpenSight } from './useOpenSight';

const DISC_SIZE = 44;

export function MoonPhaseSection({ nowJdUt, place }) {
  const { t } = useTranslation('tonight');
  const openSight = useOpenSight();
  const isSouthern = place.lat < 0;

  return (
    <TonightSection testID="moon-phases" title={t('moon.nextPhases')}>
      <Card style={styles.card}>
        {listNextMoonPhases(nowJdUt).map(({ phaseDeg, jdUt }) => (
          <PressFeedback
            key={phaseDeg}
            accessibilityHint={t('openHint')}
            onPress={() =>
              openSight({ objectIds: ['moon'], view: findBodyViewOnDate('moon', jdUt, place) })
            }
            style={styles.phase}
          >
            <MoonDisc
              size={DISC_SIZE}
              {...computePhaseAppearance(phaseDeg, isSouthern)}
              style={styles.disc}
            />
            <AppText variant="label" isCentered>
              {formatDayMonth(jdUt, place, 'short')}
            </AppText>
            <AppText variant="small" color="textSecondary" isCentered>
              {formatMoonPhase(phaseDeg)}
            </AppText>
          </PressFeedback>
        ))}
      </Card>
    </TonightSection>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingHorizontal: 4, paddingVertical: 14 },
  phase: { flex: 1, alignItems: 'center' },
  disc: { marginBottom: 8 },
});
