import { useTranslation } from 'react-i18next';
import { Platform, View, useWindowDimensions } from 'react-native';

import { useStyles, useTheme } from '../../../components/ThemeContext';
import { useCurrentYear, useViewedTime } from '../../../components/useViewedTime';
import { FREE_START_YEAR, PRO_START_YEAR } from '../../../store/accessPolicy';
import { selectIsPro, selectTargetJdUt } from '../../../store/selectors';
import { useAppStore, useAppStoreApi } from '../../../store/StoreContext';
import { formatMonth, formatTwoDigits, formatYear } from '../../../utils/formatTime';
import { listDaysOfMonth, replaceLocalFields } from '../../../utils/localTime';
import { PickerWheel } from './PickerWheel';
import { SnappingWheel, WHEEL_ROW_HEIGHT } from './SnappingWheel';

const COMPACT_WINDOW_HEIGHT = 760;

export function DateTimeWheels() {
  const { t } = useTranslation('time');
  const styles = useStyles(createStyles);
  const { isRed } = useTheme();
  // The platform picker is a wheel on iOS only. It draws its own selection band, always in grey.
  const hasPlatformWheel = Platform.OS === 'ios' && !isRed;
  const Wheel = hasPlatformWheel ? PickerWheel : SnappingWheel;
  const store = useAppStoreApi();
  const isPro = useAppStore(selectIsPro);
  const currentYear = useCurrentYear();
  const { place, localTime } = useViewedTime(selectTargetJdUt);
  const rowCount = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT ? 3 : 5;
  const days = listDaysOfMonth(localTime.year, localTime.month);

  function changeField(field, value) {
    const state = store.getState();
    state.travelToTime(replaceLocalFields(selectTargetJdUt(state), { [field]: value }, place));
  }

  const columns = {
    day: {
      flex: 1,
      minimum: 0,
      maximum: days.length - 1,
      value: days.indexOf(localTime.day),
      formatValue: (index) => String(days[index]),
      onValueChange: (index) => changeField('day', days[index]),
    },
    month: {
      flex: 1.2,
      minimum: 1,
      maximum: 12,
      formatValue: (month) => formatMonth(month, 'short'),
    },
    year: {
      flex: 2.1,
      // The free wheel has one locked row. Choosing it stops at the limit and offers Pro.
      minimum: isPro ? PRO_START_YEAR : FREE_START_YEAR - 1,
      maximum: Math.max(currentYear, localTime.year),
      formatValue: formatYear,
    },
    hour: { flex: 1, minimum: 0, maximum: 23, formatValue: formatTwoDigits },
    minute: { flex: 1, minimum: 0, maximum: 59, formatValue: formatTwoDigits },
  };

  return (
    <View style={styles.wheels}>
      {!hasPlatformWheel && <View style={styles.selection} />}
      {Object.entries(columns).map(([field, { flex, ...wheelProps }]) => (
        <View key={field} style={{ flex }}>
          <Wheel
            label={t(`wheels.${field}`)}
            height={rowCount * WHEEL_ROW_HEIGHT}
            value={localTime[field]}
            onValueChange={(value) => changeField(field, value)}
            {...wheelProps}
          />
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ colors, radii }) => ({
  wheels: { flexDirection: 'row' },
  selection: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: '50%',
    height: WHEEL_ROW_HEIGHT,
    marginTop: -WHEEL_ROW_HEIGHT / 2,
    borderRadius: radii.chip,
    backgroundColor: colors.raised,
  },
});
