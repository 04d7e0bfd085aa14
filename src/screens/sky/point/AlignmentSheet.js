import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createAstronomicalTime } from '../../../astronomy';
import { AppText } from '../../../components/AppText';
import { ListCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Sheet } from '../../../components/Sheet';
import { SkyObjectRow } from '../../../components/SkyObjectRow';
import { getSkyObject } from '../../../content/skyObjects';
import { useAppStore } from '../../../store/StoreContext';
import { AimingStep } from './AimingStep';
import { listAlignmentTargets } from './alignment';

/** Offers the bright objects of the real sky: the home place, now, whichever sky is shown. */
export function AlignmentSheet({ getLineOfSight, onClose }) {
  const { t } = useTranslation('point', { keyPrefix: 'align' });
  const place = useAppStore((state) => state.settings.place);
  const getNowJdUt = useAppStore((state) => state.getNowJdUt);
  const [time] = useState(() => createAstronomicalTime(getNowJdUt()));
  const targets = useMemo(() => listAlignmentTargets(time, place), [time, place]);
  const [targetId, setTargetId] = useState(null);

  if (targetId) {
    const target = targets.find(({ id }) => id === targetId);
    return (
      <Sheet
        isVisible
        title={t('aimTitle', { name: getSkyObject(targetId).name })}
        onClose={onClose}
      >
        <AimingStep
          target={target}
          time={time}
          place={place}
          getLineOfSight={getLineOfSight}
          onDone={onClose}
        />
      </Sheet>
    );
  }
  return (
    <Sheet isVisible title={t('title')} onClose={onClose}>
      {targets.length === 0 ? (
        <EmptyState
          icon="partly-sunny-outline"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
        />
      ) : (
        <>
          <AppText color="textSecondary">{t('prompt')}</AppText>
          <ListCard>
            {targets.map(({ id }) => (
              <SkyObjectRow
                key={id}
                objectId={id}
                time={time}
                place={place}
                onSelect={setTargetId}
              />
            ))}
          </ListCard>
        </>
      )}
    </Sheet>
  );
}
