import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useStyles } from '../../components/ThemeContext';
import { useAppStore } from '../../store/StoreContext';
import { ObjectCard } from './ObjectCard';

function FollowButton() {
  const { t } = useTranslation('sky');
  const styles = useStyles(createStyles);
  const isFollowing = useAppStore((state) => state.isFollowing);
  const setFollowing = useAppStore((state) => state.setFollowing);
  return (
    <Button
      variant="pill"
      label={t(isFollowing ? 'info.following' : 'info.follow')}
      onPress={() => setFollowing(!isFollowing)}
      style={isFollowing && styles.activeButton}
    />
  );
}

/** The selected object's card, with a Follow button. It renders nothing without a selection. */
export function InfoCard({ controller }) {
  const objectId = useAppStore((state) => state.selectedObjectId);
  if (!objectId) return null;
  return <ObjectCard controller={controller} objectId={objectId} accessory={<FollowButton />} />;
}

const createStyles = ({ colors }) => ({
  activeButton: { backgroundColor: colors.accentTint, borderColor: colors.accent },
});
