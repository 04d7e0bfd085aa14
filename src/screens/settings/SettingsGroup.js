import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';

export function SettingsGroup({ title, picture, children }) {
  return (
    <Section title={title}>
      <ListCard picture={picture}>{children}</ListCard>
    </Section>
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
