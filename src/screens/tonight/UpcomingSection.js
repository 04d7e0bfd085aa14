import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { DAYS_PER_HOUR } from '../../astronomy/night/intervals';
import { ListCard } from '../../components/Card';
import { formatDayMonth } from '../../utils/formatTime';
import { EventPicture } from './EventPicture';
import { formatDaysAhead, formatEvent } from './formatTonight';
import { UPCOMING_DAY_COUNT } from './model/upcomingEvents';
import { SightRow } from './SightRow';
import { SectionMessage, TonightSection } from './TonightSection';
import { useUpcomingEvents } from './useUpcomingEvents';

// An eclipse or a pairing is still worth seeing just after its listed time.
const EVENT_RETENTION_DAYS = DAYS_PER_HOUR;

const EventRow = memo(function EventRow({ event, place, caption }) {
  const { title, detail } = formatEvent(event, place);
  return (
    <SightRow
      sight={event}
      title={title}
      subtitle={detail}
      picture={<EventPicture event={event} place={place} />}
      figure={formatDayMonth(event.jdUt, place, 'short')}
      caption={caption}
    />
  );
});

export function UpcomingSection({ night, nowJdUt }) {
  const { t } = useTranslation('tonight');
  const events = useUpcomingEvents(night)?.filter(
    ({ jdUt }) => jdUt + EVENT_RETENTION_DAYS > nowJdUt,
  );
  return (
    <TonightSection
      testID="upcoming-events"
      title={t('upcoming.title')}
      caption={t('upcoming.range', { dayCount: UPCOMING_DAY_COUNT })}
    >
      <ListCard aria-busy={!events}>
        {!events && <SectionMessage>{t('upcoming.loading')}</SectionMessage>}
        {events?.length === 0 && <SectionMessage>{t('upcoming.empty')}</SectionMessage>}
        {events?.map((event) => (
          <EventRow
            key={`${event.objectIds}-${event.jdUt}`}
            event={event}
            place={night.place}
            caption={formatDaysAhead(event.jdUt, nowJdUt, night.place)}
          />
        ))}
      </ListCard>
    </TonightSection>
  );
}
