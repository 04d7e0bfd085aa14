import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useStyles } from '../../../components/ThemeContext';
import { useAppStoreApi } from '../../../store/StoreContext';
import { HeadingDial } from './HeadingDial';

function formatAlignments(site, viewpointId) {
  return site.alignments
    .filter((alignment) => alignment.viewpointId === viewpointId)
    .map(({ label }) => label)
    .join('\n');
}

export function ViewpointSheet({ site, selectedId, isVisible, onClose }) {
  const { t } = useTranslation('monuments');
  const styles = useStyles(createStyles);
  const store = useAppStoreApi();

  function moveToViewpoint(viewpoint) {
    const { setViewpoint, setFollowing, requestCamera } = store.getState();
    setFollowing(false);
    setViewpoint(viewpoint.id);
    requestCamera(viewpoint);
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} isBackdropClear title={t('viewpointsTitle')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('viewpointsTitle')}>
        {site.viewpoints.map((viewpoint) => (
          <View
            key={viewpoint.id}
            style={[styles.option, viewpoint.id === selectedId && styles.selectedOption]}
          >
            <ListRow
              role="radio"
              aria-checked={viewpoint.id === selectedId}
              title={viewpoint.name}
              subtitle={formatAlignments(site, viewpoint.id)}
              leading={
                <View style={styles.dial}>
                  <HeadingDial
                    azimuthDeg={viewpoint.azDeg}
                    isActive={viewpoint.id === selectedId}
                  />
                </View>
              }
              trailing={viewpoint.id === selectedId && <Icon name="checkmark" color="accentText" />}
              hasChevron={false}
              onPress={() => moveToViewpoint(viewpoint)}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const createStyles = ({ colors, radii }) => ({
  option: {
    marginHorizontal: -6,
    paddingLeft: 6,
    paddingRight: 12,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selectedOption: { borderColor: colors.accentBorder, backgroundColor: colors.accentTint },
  dial: { marginVertical: -5 },
});
