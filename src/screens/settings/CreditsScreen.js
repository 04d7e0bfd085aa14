import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useStyles } from '../../components/ThemeContext';
import { ThemedImage } from '../../components/ThemedImage';
import creditGroups from '../../content/credits.json';
import { SettingsGroup } from './SettingsGroup';

const MILKY_WAY_IMAGE = require('../../../assets/textures/milky-way-band.jpg');

export function CreditsScreen() {
  const { t } = useTranslation('settings');
  const styles = useStyles(createStyles);
  return (
    <Screen title={t('about.credits')} hasBackButton>
      <ThemedImage source={MILKY_WAY_IMAGE} style={styles.picture} />
      <AppText color="textSecondary">{t('creditsIntroduction')}</AppText>
      {creditGroups.map(({ title, entries }) => (
        <SettingsGroup key={title} title={title}>
          {entries.map(({ subject, credit }) => (
            <ListRow key={subject} title={subject} subtitle={credit} />
          ))}
        </SettingsGroup>
      ))}
    </Screen>
  );
}

const createStyles = ({ colors, radii }) => ({
  picture: { height: 120, borderRadius: radii.card, borderWidth: 1, borderColor: colors.hairline },
});
