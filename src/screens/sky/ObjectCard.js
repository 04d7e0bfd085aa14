import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, COMPACT_FONT_SCALE } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { StaggeredEntrance } from '../../components/StaggeredEntrance';
import { useStyles } from '../../components/ThemeContext';
import { useAnnouncement } from '../../components/useAnnouncement';
import { selectJdUt, selectViewedPlace } from '../../store/selectors';
import { useAppStore } from '../../store/StoreContext';
import { useThrottledStoreValue } from '../../store/useThrottledStoreValue';
import { formatObjectInfo } from './objectInfo';

function CardText(textProps) {
  return <AppText maxFontSizeMultiplier={COMPACT_FONT_SCALE} {...textProps} />;
}

/** Shows `sunWarning`, or else why the sky does not show the object. */
function StatusStrip({ hiddenReason, sunWarning }) {
  const { t } = useTranslation('sky');
  const styles = useStyles(createStyles);
  useAnnouncement(sunWarning);
  if (!sunWarning && !hiddenReason) return null;
  return (
    <View style={styles.strip}>
      <Icon name={sunWarning ? 'sunny' : 'eye-off-outline'} size={14} color="amber" />
      <CardText variant="small" color="amber" style={styles.flexible}>
        {sunWarning ?? t(`info.hidden.${hiddenReason}`)}
      </CardText>
    </View>
  );
}

function FigureRow({ figures }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.figures}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible style={styles.figure}>
          <CardText variant="small" color="textSecondary">
            {label}
          </CardText>
          <CardText variant="figure" style={styles.value}>
            {value}
          </CardText>
        </View>
      ))}
    </View>
  );
}

/** Describes the selected object. `accessory` is an element beside the close button. */
export function ObjectCard({ objectId, hiddenReason, accessory, sunWarning = null }) {
  const { t } = useTranslation('sky');
  const styles = useStyles(createStyles);
  const jdUt = useThrottledStoreValue(selectJdUt);
  const place = useAppStore(selectViewedPlace);
  const selectObject = useAppStore((state) => state.selectObject);
  const { name, type, figures, events } = formatObjectInfo(objectId, jdUt, place);

  return (
    <StaggeredEntrance>
      <Card testID="info-card" style={styles.card}>
        <StatusStrip hiddenReason={hiddenReason} sunWarning={sunWarning} />
        <View style={styles.content}>
          <View style={styles.header}>
            <View style={styles.flexible}>
              <CardText role="heading" variant="subtitle">
                {name}
              </CardText>
              <CardText variant="caption" color="textSecondary">
                {type}
              </CardText>
            </View>
            {accessory}
            <IconButton icon="close" label={t('info.close')} onPress={() => selectObject(null)} />
          </View>
          <FigureRow figures={figures} />
          <FigureRow figures={events} />
        </View>
      </Card>
    </StaggeredEntrance>
  );
}

const createStyles = ({ colors, radii }) => ({
  card: { padding: 0, borderRadius: radii.panel, backgroundColor: colors.background },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingTop: 6,
    paddingBottom: 4,
    backgroundColor: colors.amberTint,
  },
  content: { gap: 7, paddingHorizontal: 14, paddingVertical: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  flexible: { flex: 1 },
  figures: { flexDirection: 'row', gap: 6 },
  figure: { minWidth: '30%', flexShrink: 1 },
  value: { lineHeight: 18 },
});
