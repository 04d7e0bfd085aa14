import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

export const PlayButton = memo(function PlayButton({ isPlaying, onPress }) {
  const { t } = useTranslation();
  const action = isPlaying ? 'pause' : 'play';
  return <IconButton icon={action} label={t(action)} isActive={isPlaying} onPress={onPress} />;
});
