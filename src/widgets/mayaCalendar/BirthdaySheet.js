import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useAnnouncement } from '../../components/useAnnouncement';
import { formatMonth } from '../../utils/formatTime';
import { parseBirthday } from './mayaDates';

const MONTH_ROWS = [
  [1, 2, 3, 4, 5, 6],
  [7, 8, 9, 10, 11, 12],
];

const createMonthOption = (month) => ({
  value: month,
  label: formatMonth(month, 'short'),
  accessibilityLabel: formatMonth(month),
});

/** Asks for a date and calls `onSubmit(dayCount)`. The entry survives closing, and is not stored. */
export function BirthdaySheet({ isVisible, onSubmit, onClose }) {
  const { t } = useTranslation('widgets', { keyPrefix: 'maya.birthday' });
  const [dayText, setDayText] = useState('');
  const [month, setMonth] = useState(null);
  const [yearText, setYearText] = useState('');
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const { dayCount, errorCodes } = parseBirthday({ dayText, month, yearText });
  const getError = (field) =>
    areErrorsVisible && errorCodes?.[field] ? t(`errors.${errorCodes[field]}`) : undefined;
  useAnnouncement(getError('month') ?? null);

  function submitDate() {
    setAreErrorsVisible(Boolean(errorCodes));
    if (!errorCodes) onSubmit(dayCount);
  }

  const fieldProps = { inputMode: 'numeric', onSubmitEditing: submitDate, style: styles.field };
  return (
    <Sheet isVisible={isVisible} title={t('title')} onClose={onClose}>
      <View style={styles.months}>
        <AppText variant="caption" color="textSecondary">
          {t('month')}
        </AppText>
        {MONTH_ROWS.map((months) => (
          <SegmentedControl
            key={months[0]}
            label={t('month')}
            options={months.map(createMonthOption)}
            value={month}
            onValueChange={setMonth}
          />
        ))}
        {getError('month') && (
          <AppText role="alert" variant="caption" color="danger">
            {getError('month')}
          </AppText>
        )}
      </View>
      <View style={styles.row}>
        <TextField
          {...fieldProps}
          label={t('day')}
          value={dayText}
          error={getError('day')}
          onChangeText={setDayText}
        />
        <TextField
          {...fieldProps}
          label={t('year')}
          value={yearText}
          error={getError('year')}
          onChangeText={setYearText}
        />
      </View>
      <Button label={t('submit')} onPress={submitDate} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  months: { gap: 6 },
  row: { flexDirection: 'row', gap: 10, marginBottom: 6 },
  field: { flex: 1 },
});
