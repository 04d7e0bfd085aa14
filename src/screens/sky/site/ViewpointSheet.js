import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useAppStoreApi } from '../../../store/StoreContext';

function formatAlignments(site, viewpointId) {
  return site.alignments
    .filter((alignment) => alignment.viewpointId === viewpointId)
    .map(({ label }) => label)
    .join('\n');
}

export function ViewpointSheet({ site, selectedId, isVisible, onClose }) {
  const { t } = useTranslation('monuments');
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
          <ListRow
            key={viewpoint.id}
            role="radio"
            aria-checked={viewpoint.id === selectedId}
            title={viewpoint.name}
            subtitle={formatAlignments(site, viewpoint.id)}
            trailing={viewpoint.id === selectedId && <Icon name="checkmark" color="accentText" />}
            hasChevron={false}
            onPress={() => moveToViewpoint(viewpoint)}
          />
        ))}
      </View>
    </Sheet>
  );
}
