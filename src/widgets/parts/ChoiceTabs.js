import { memo } from 'react';

import { SegmentedControl } from '../../components/SegmentedControl';

/** A SegmentedControl of `ids`, named `t('tabsLabel')` and labelled by `t('tabs.<id>')`. */
export const ChoiceTabs = memo(function ChoiceTabs({ t, ids, value, onValueChange }) {
  const options = ids.map((id) => ({ value: id, label: t(`tabs.${id}`) }));
  return (
    <SegmentedControl
      label={t('tabsLabel')}
      options={options}
      value={value}
      onValueChange={onValueChange}
    />
  );
});
