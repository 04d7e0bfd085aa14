import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { formatDayMonth, formatWeekday } from '../../utils/formatTime';
import { EventPicture } from './EventPicture';
import { formatEvent } from './formatTonight';
import { UPCOMING_DAY_COUNT } from './model/upcomingEvents';
import { RowFigures, Section, SectionMessage } from './Section';
import { useOpenSight } from './useOpenSight';
import { useUpcomingEvents } from './useUpcomingEvents';

const EventRow = memo(function EventRow({ event, place }) {
  const { t } = useTranslation('tonight');
  const openSight = useOpenSight();
  const { title, detail } = formatEvent(event, place);
  return (
    <ListRow
      title={title}
      subtitle={detail}
      leading={<EventPicture event={event} place={place} />}
      trailing={
        <RowFigures
          figure={formatDayMonth(event.jdUt, place, 'short')}
          caption={formatWeekday(event.jdUt, place)}
        />
      }
      accessibilityHint={t('openHint')}
      onPress={() => openSight(event)}
    />
  );
});

export function UpcomingSection({ night, nowJdUt }) {
  const { t } = useTranslation('tonight');
  const events = useUpcomingEvents(night)?.filter(
    ({ jdUt, view }) => Math.max(jdUt, view.jdUt) >= nowJdUt,
  );
  return (
    <Section
      testID="upcoming-events"
      title={t('upcoming.title')}
      caption={t('upcoming.range', { dayCount: UPCOMING_DAY_COUNT })}
    >
      <ListCard aria-busy={!events}>
        {!events && <SectionMessage>{t('upcoming.loading')}</SectionMessage>}
        {events?.length === 0 && <SectionMessage>{t('upcoming.empty')}</SectionMessage>}
        {events?.map((event) => (
          <EventRow key={`${event.objectIds}-${event.jdUt}`} event={event} place={night.place} />
        ))}
      </ListCard>
    </Section>
  );
}
