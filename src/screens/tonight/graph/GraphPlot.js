import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ClipPath, Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';

import { findDarkIntervals } from '../../../astronomy/night/night';
import { getBodyColor } from '../../../components/planetArt';
import { SvgLabel } from '../../../components/svg/SvgLabel';
import { SvgPicture } from '../../../components/svg/SvgPicture';
import { useSvgId } from '../../../components/svg/useSvgId';
import { useTheme } from '../../../components/ThemeContext';
import { getSkyObject } from '../../../content/skyObjects';
import { formatTwoDigits } from '../../../utils/formatTime';
import { listHourTicks } from '../model/nightClock';
import { TWILIGHT_LEVELS, getSkyLight } from './skyLight';

const PLOT_RADIUS = 8;
const VISIBLE_BAR_HEIGHT = 5;
const UP_BAR_HEIGHT = 1.5;
const MOONLIGHT_COLOR = '#9db4ee';
// [fraction of the plot's height, opacity at full Moon]
const MOONLIGHT_STOPS = [
  [0, 0.5],
  [0.35, 0.2],
  [1, 0.06],
];

/** The static part of the graph. A thick bar marks a body in view, and a thin one that it is up. */
export const GraphPlot = memo(function GraphPlot({ summary: { night, moon }, layout }) {
  const { t } = useTranslation('tonight');
  const { colors, convertColor, isRed } = useTheme();
  const clipId = useSvgId('plot');
  const moonlightId = useSvgId('moonlight');
  const { plot, lanes, convertTimeToX, convertIntervalToSpan } = layout;

  const renderSpans = (intervals, props) =>
    intervals.map((interval) => (
      <Rect
        key={interval.startJdUt}
        y={plot.y}
        height={plot.height}
        {...convertIntervalToSpan(interval)}
        {...props}
      />
    ));
  const renderBars = (intervals, y, height, props) =>
    renderSpans(intervals, { y: y - height / 2, height, rx: height / 2, ...props });

  return (
    <SvgPicture width={layout.width} height={layout.height}>
      <Defs>
        <ClipPath id={clipId}>
          <Rect {...plot} rx={PLOT_RADIUS} />
        </ClipPath>
        <LinearGradient id={moonlightId} x1={0} y1={0} x2={0} y2={1}>
          {MOONLIGHT_STOPS.map(([offset, opacity]) => (
            <Stop
              key={offset}
              offset={offset}
              stopColor={convertColor(MOONLIGHT_COLOR)}
              stopOpacity={opacity * Math.sqrt(moon.illuminatedFraction)}
            />
          ))}
        </LinearGradient>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <Rect {...plot} fill={convertColor(getSkyLight(night, night.startJdUt).bandColor)} />
        {TWILIGHT_LEVELS.map(({ name, sunAltitudeDeg, bandColor }) => (
          <G key={name} fill={convertColor(bandColor)}>
            {renderSpans(findDarkIntervals(night, sunAltitudeDeg))}
          </G>
        ))}
        {renderSpans(moon.upIntervals, { fill: `url(#${moonlightId})` })}
      </G>
      {listHourTicks(night).map(({ jdUt, hour }) => (
        <Fragment key={jdUt}>
          <Rect
            {...plot}
            x={convertTimeToX(jdUt)}
            width={0.5}
            fill={colors.text}
            fillOpacity={0.1}
          />
          <SvgLabel x={convertTimeToX(jdUt)} y={plot.y + plot.height + 13} size={10}>
            {formatTwoDigits(hour)}
          </SvgLabel>
        </Fragment>
      ))}
      {lanes.map(({ id, y, upIntervals, visibleIntervals, opticalAid }) => {
        const isDarkLane = id === 'dark';
        // In red mode the darker body colours would not stand out from the bands.
        const fill = isDarkLane || isRed ? colors.accentText : convertColor(getBodyColor(id));
        return (
          <Fragment key={id}>
            <SvgLabel
              x={0}
              y={y}
              anchor="start"
              color={isDarkLane ? 'accentText' : 'textSecondary'}
            >
              {isDarkLane ? t('graph.darkLane') : getSkyObject(id).name}
            </SvgLabel>
            {renderBars(upIntervals, y, UP_BAR_HEIGHT, { fill, fillOpacity: 0.4 })}
            {renderBars(
              visibleIntervals,
              y,
              opticalAid ? VISIBLE_BAR_HEIGHT - 2 : VISIBLE_BAR_HEIGHT,
              { fill },
            )}
          </Fragment>
        );
      })}
    </SvgPicture>
  );
});
