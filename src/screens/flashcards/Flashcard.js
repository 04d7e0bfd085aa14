import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { AppText, COMPACT_FONT_SCALE } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { useFigureProjection } from '../../components/FigureChart';
import { StarChart } from '../../components/StarChart';
import { createCirclePath } from '../../components/svg/paths';
import { useTheme } from '../../components/ThemeContext';
import constellationNotes from '../../content/constellationNotes.json';
import { getConstellation } from '../../content/constellations';
import { listLineStars } from '../../content/listLineStars';

// Fits two lines at COMPACT_FONT_SCALE, for a long name whose meaning wraps under it.
const CAPTION_HEIGHT = 60;
const CHART_PADDING = 30;
const RING_RADIUS = 6;
const MIN_MAGNITUDE_LIMIT = 5.8;
const NAMED_STAR_COUNT = 3;

/** Faint enough to include every star of the figure. */
const computeMagnitudeLimit = (lines) =>
  Math.max(MIN_MAGNITUDE_LIMIT, ...listLineStars(lines).map(({ mag }) => mag));

function UnlinedFigure({ projection, constellation: { id, lines } }) {
  const { t } = useTranslation('beginner', { keyPrefix: 'flashcards' });
  const { colors } = useTheme();
  const points = listLineStars(lines).map(projection.projectStar);
  return (
    <StarChart
      label={t('hiddenChart', { starCount: points.length, clue: constellationNotes[id].finding })}
      projection={projection}
      magnitudeLimit={computeMagnitudeLimit(lines)}
      hasConstellationLines={false}
      hasMilkyWay={false}
    >
      <Path
        d={points.map((point) => createCirclePath(point, RING_RADIUS)).join('')}
        fill={colors.constellation}
        fillOpacity={0.12}
        stroke={colors.constellation}
        strokeOpacity={0.55}
        strokeWidth={0.8}
      />
    </StarChart>
  );
}

function RevealedFigure({ projection, constellation: { name, lines } }) {
  const { t } = useTranslation('beginner', { keyPrefix: 'flashcards' });
  const markers = listLineStars(lines)
    .sort((a, b) => a.mag - b.mag)
    .slice(0, NAMED_STAR_COUNT)
    .map((star) => ({ point: projection.projectStar(star), label: star.name }));
  return (
    <StarChart
      label={t('revealedChart', { name })}
      projection={projection}
      magnitudeLimit={computeMagnitudeLimit(lines)}
      lines={lines}
      lineColor="accentText"
      markers={markers}
      hasMilkyWay={false}
    />
  );
}

/** The figure's stars are ringed at first; `isRevealed` shows its lines, neighbours and names. */
export const Flashcard = memo(function Flashcard({
  constellationId,
  isCurrent,
  isRevealed,
  isRepeated,
  width,
  height,
}) {
  const { t } = useTranslation('beginner', { keyPrefix: 'flashcards' });
  const constellation = getConstellation(constellationId);
  const { name, meaning, lines } = constellation;
  const projection = useFigureProjection({
    lines,
    width,
    height: height - CAPTION_HEIGHT,
    padding: CHART_PADDING,
  });
  const Figure = isRevealed ? RevealedFigure : UnlinedFigure;

  return (
    <Card aria-hidden={!isCurrent} style={[styles.card, { width, height }]}>
      <Figure projection={projection} constellation={constellation} />
      {isRepeated && !isRevealed && (
        <Chip tone="amber" icon="refresh" label={t('repeated')} style={styles.repeated} />
      )}
      <View style={styles.caption}>
        <AppText
          role="heading"
          variant={isRevealed ? 'title' : 'subtitle'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {isRevealed ? name : t('question')}
        </AppText>
        {isRevealed && meaning !== name && (
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {meaning}
          </AppText>
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  repeated: { position: 'absolute', top: 12, left: 12 },
  caption: {
    marginVertical: 'auto',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: 10,
    paddingHorizontal: 12,
  },
});
