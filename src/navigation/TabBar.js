import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { PressFeedback } from '../components/PressFeedback';
import { useStyles } from '../components/ThemeContext';

const INDICATOR_CONFIG = { duration: 200 };

export function TabBar({ state, descriptors, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  function selectTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          label={t(`tabs.${route.name}`)}
          icon={descriptors[route.key].options.icon}
          isSelected={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

function TabButton({ label, icon, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'accentText' : 'textSecondary';
  const indicatorStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSelected ? 1 : 0, INDICATOR_CONFIG),
    transform: [{ scaleX: withTiming(isSelected ? 1 : 0.2, INDICATOR_CONFIG) }],
  }));

  return (
    <PressFeedback
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Animated.View style={[styles.indicator, indicatorStyle]} />
      <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
      <AppText variant="small" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </PressFeedback>
  );
}

const createStyles = ({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.background,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 9, paddingBottom: 7 },
  indicator: {
    position: 'absolute',
    top: -1,
    width: 28,
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.accentText,
  },
  label: { fontSize: 11 },
});
