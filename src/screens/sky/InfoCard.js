import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useStyles } from '../../components/ThemeContext';
import { useAppStore } from '../../store/StoreContext';
import { ObjectCard } from './ObjectCard';
import { ShowObjectButton } from './ShowObjectButton';
import { useHiddenReason } from './useHiddenReason';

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

/** The selected object's card outside Point mode. */
export function InfoCard({ controller }) {
  const objectId = useAppStore((state) => state.selectedObjectId);
  const isFollowing = useAppStore((state) => state.isFollowing);
  const hiddenReason = useHiddenReason(controller);
  const accessory =
    hiddenReason && !isFollowing ? (
      <ShowObjectButton objectId={objectId} hiddenReason={hiddenReason} />
    ) : (
      <FollowButton />
    );
  return <ObjectCard objectId={objectId} hiddenReason={hiddenReason} accessory={accessory} />;
}

const createStyles = ({ colors }) => ({
  activeButton: { backgroundColor: colors.accentTint, borderColor: colors.accent },
});
