import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Path } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { useFigureProjection } from '../../components/FigureChart';
import { StarChart } from '../../components/StarChart';
import { listLineStars } from '../../components/starChart/chartStars';
import { useStyles, useTheme } from '../../components/ThemeContext';
import constellationNotes from '../../content/constellationNotes.json';
import { getConstellation } from '../../content/constellations';
import { createCirclePath } from '../../widgets/parts/geometry';

const CHART_PADDING = 48;
const RING_RADIUS = 6;
const MAGNITUDE_LIMIT = 5.5;

/** The figure's stars are ringed on the front; `isRevealed` adds its lines and names. */
export const Flashcard = memo(function Flashcard({
  constellationId,
  isCurrent,
  isRevealed,
  isRepeated,
  width,
  height,
}) {
  const { t } = useTranslation('beginner', { keyPrefix: 'flashcards' });
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { name, meaning, lines } = getConstellation(constellationId);
  const projection = useFigureProjection({ lines, width, height, padding: CHART_PADDING });
  const stars = listLineStars(lines);
  const label = isRevealed
    ? t('revealedChart', { name })
    : t('hiddenChart', {
        starCount: stars.length,
        clue: constellationNotes[constellationId].finding,
      });

  return (
    <Card aria-hidden={!isCurrent} style={[styles.card, { width, height }]}>
      <StarChart
        label={label}
        projection={projection}
        magnitudeLimit={Math.max(MAGNITUDE_LIMIT, ...stars.map(({ mag }) => mag))}
        lines={isRevealed ? lines : undefined}
        hasConstellationLines={false}
        hasStarNames={isRevealed}
      >
        {!isRevealed && (
          <Path
            d={stars
              .map((star) => createCirclePath(projection.projectStar(star), RING_RADIUS))
              .join('')}
            fill={colors.constellation}
            fillOpacity={0.12}
            stroke={colors.constellation}
            strokeOpacity={0.5}
            strokeWidth={0.8}
          />
        )}
      </StarChart>
      {isRepeated && !isRevealed && (
        <Chip tone="amber" icon="refresh" label={t('repeated')} style={styles.repeated} />
      )}
      {isRevealed && (
        <LinearGradient
          colors={[`${colors.background}00`, `${colors.background}e6`]}
          locations={[0, 0.55]}
          style={styles.caption}
        >
          <View style={styles.names}>
            <AppText role="heading" variant="title">
              {name}
            </AppText>
            {meaning !== name && (
              <AppText variant="caption" color="constellation">
                {meaning}
              </AppText>
            )}
          </View>
        </LinearGradient>
      )}
    </Card>
  );
});

const createStyles = ({ colors, radii }) => ({
  card: { padding: 0, borderRadius: radii.sheet, backgroundColor: colors.nightSky },
  repeated: { position: 'absolute', top: 14, left: 14 },
  caption: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  names: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 10,
    paddingHorizontal: 18,
    paddingTop: 14,
    paddingBottom: 10,
  },
});
