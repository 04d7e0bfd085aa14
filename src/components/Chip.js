import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useStyles } from './ThemeContext';

const LABEL_COLORS = { accent: 'accentText', amber: 'amber', neutral: 'textSecondary' };

/** A tinted, non-interactive tag. `tone` is 'accent', 'amber' or 'neutral'. */
export function Chip({ label, icon, tone = 'neutral', style, ...textProps }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.chip, styles[tone], style]}>
      {icon && <Icon name={icon} size={12} color={LABEL_COLORS[tone]} />}
      <AppText variant="small" color={LABEL_COLORS[tone]} style={styles.label} {...textProps}>
        {label}
      </AppText>
    </View>
  );
}

const createStyles = ({ colors, radii }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: radii.chip,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  accent: { backgroundColor: colors.accentTint, borderColor: colors.accentBorder },
  amber: { backgroundColor: colors.amberTint, borderColor: colors.amberBorder },
  neutral: { backgroundColor: colors.raised, borderColor: colors.hairline },
});
