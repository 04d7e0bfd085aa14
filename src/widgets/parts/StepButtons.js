import { memo } from 'react';

import { IconButton } from '../../components/IconButton';

/** Steps the integer of a useWidgetValue down or up by one. Belongs inside a Headline. */
export const StepButtons = memo(function StepButtons({ previousLabel, nextLabel, setValue }) {
  const stepValue = (direction) => setValue((value) => Math.round(value) + direction);
  return (
    <>
      <IconButton icon="remove" label={previousLabel} onPress={() => stepValue(-1)} />
      <IconButton icon="add" label={nextLabel} onPress={() => stepValue(1)} />
    </>
  );
});
