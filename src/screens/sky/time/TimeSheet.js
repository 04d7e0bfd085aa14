import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { TimeHeading } from '../../../components/TimeHeading';
import { useViewedTime } from '../../../components/useViewedTime';
import { formatTimeUncertainty } from '../../../utils/formatTime';
import { DateTimeWheels } from './DateTimeWheels';
import { getEraName } from './eras';
import { EraScrubber } from './EraScrubber';
import { NowButton } from './NowButton';
import { PlaybackControls } from './PlaybackControls';
import { TimeLimitPrompt } from './TimeLimitPrompt';
import { YearEntry } from './YearEntry';

export function TimeSheet({ isVisible, onLayout, onClose, onUnlock }) {
  return (
    <Sheet
      isVisible={isVisible}
      isBackdropClear
      isScrollable={false}
      header={<EraHeading />}
      action={<NowButton />}
      onLayout={onLayout}
      onClose={onClose}
    >
      <TimeControls onUnlock={onUnlock} />
    </Sheet>
  );
}

function EraHeading() {
  const { t } = useTranslation('time');
  const { jdUt, localTime } = useViewedTime();
  const details = [t(`eras.${getEraName(localTime.year)}`), formatTimeUncertainty(jdUt)];
  // One line each, so that the length of an era's name does not change the sheet's height.
  return <TimeHeading localTime={localTime} details={[details.filter(Boolean).join('\n')]} />;
}

function TimeControls({ onUnlock }) {
  const { t } = useTranslation('time');
  const [isEnteringYear, setIsEnteringYear] = useState(false);

  // The entry replaces the other controls, so that the sheet fits above the keyboard.
  if (isEnteringYear) return <YearEntry onClose={() => setIsEnteringYear(false)} />;
  return (
    <>
      {/* First, so that the sheet grows upward and no control moves under the finger. */}
      <TimeLimitPrompt onUnlock={onUnlock} />
      <EraScrubber />
      <DateTimeWheels />
      <PlaybackControls>
        <Button
          variant="pill"
          label={t('yearEntry.open')}
          onPress={() => setIsEnteringYear(true)}
        />
      </PlaybackControls>
    </>
  );
}
