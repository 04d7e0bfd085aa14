import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListCard } from '../../components/Card';
import { RedModeToggle } from '../../components/RedModeToggle';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StaggeredEntrance } from '../../components/StaggeredEntrance';
import { AboutSection } from './AboutSection';
import { LocationSection } from './LocationSection';
import { MagnitudeCard } from './MagnitudeCard';
import { ProSection } from './ProSection';
import { ResetSection } from './ResetSection';

function SkySection() {
  const { t } = useTranslation('settings');
  return (
    <>
      <Section title={t('sky.heading')}>
        <MagnitudeCard />
      </Section>
      <ListCard>
        <RedModeToggle />
      </ListCard>
    </>
  );
}

const SECTIONS = [SkySection, LocationSection, ProSection, ResetSection, AboutSection];

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.Settings')}>
      {SECTIONS.map((SectionContent, index) => (
        <StaggeredEntrance key={index} index={index} style={styles.section}>
          <SectionContent />
        </StaggeredEntrance>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: 10 } });
