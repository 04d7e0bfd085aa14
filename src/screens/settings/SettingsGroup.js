import { View } from 'react-native';

import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';

export function SettingsGroup({ title, children }) {
  return (
    <View>
      <SectionHeading>{title}</SectionHeading>
      <ListCard>{children}</ListCard>
    </View>
  );
}

export function SettingsRow({ icon, ...rowProps }) {
  const isEnabledButton = rowProps.onPress && !rowProps.disabled;
  return (
    <ListRow
      leading={<Icon name={icon} color={isEnabledButton ? 'accentText' : 'textSecondary'} />}
      {...rowProps}
    />
  );
}
