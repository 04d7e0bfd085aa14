import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PressFeedback } from '../../components/PressFeedback';
import { useStyles } from '../../components/ThemeContext';
import { MAX_LINE_COUNT } from '../../store/userConstellationSlice';
import { canUndo, endStroke, undoChange } from './drawing';

export const TOOLBAR_HEIGHT = 56;

function ToolButton({ icon, label, isActive, ...pressableProps }) {
  const styles = useStyles(createStyles);
  const color = isActive ? 'accentText' : 'text';
  return (
    <PressFeedback
      aria-label={label}
      aria-selected={isActive}
      style={[styles.tool, isActive && styles.activeTool]}
      {...pressableProps}
    >
      <Icon name={icon} size={18} color={color} />
      <AppText variant="small" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </PressFeedback>
  );
}

export const DrawingToolbar = memo(function DrawingToolbar({
  drawing,
  isErasing,
  onDrawingChange,
  onErasingChange,
}) {
  const { t } = useTranslation('userData', { keyPrefix: 'editor' });
  const styles = useStyles(createStyles);
  const lineCount = drawing.lines.length;

  function applyTool(nextDrawing, shouldErase = false) {
    onDrawingChange(nextDrawing);
    onErasingChange(shouldErase);
  }

  return (
    <View style={styles.toolbar}>
      <ToolButton
        icon="arrow-undo-outline"
        label={t('undo')}
        disabled={!canUndo(drawing)}
        onPress={() => applyTool(undoChange(drawing))}
      />
      <ToolButton
        icon="brush-outline"
        label={t('newStroke')}
        disabled={drawing.activeHip === null && !isErasing}
        onPress={() => applyTool(endStroke(drawing))}
      />
      <ToolButton
        icon="cut-outline"
        label={t('erase')}
        isActive={isErasing}
        disabled={lineCount === 0}
        onPress={() => applyTool(endStroke(drawing), !isErasing)}
      />
      <View
        accessible
        role="status"
        aria-label={t('lineCount', { lineCount, maxLineCount: MAX_LINE_COUNT })}
        style={styles.tool}
      >
        <AppText variant="figure" color="userConstellation" maxFontSizeMultiplier={1}>
          {`${lineCount}/${MAX_LINE_COUNT}`}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {t('lines')}
        </AppText>
      </View>
    </View>
  );
});

const createStyles = ({ colors }) => ({
  toolbar: {
    flexDirection: 'row',
    height: TOOLBAR_HEIGHT,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  tool: {
    flexGrow: 1,
    minWidth: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
  },
  activeTool: { backgroundColor: colors.accentTint },
});
