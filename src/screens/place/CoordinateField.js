import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { TOUCH_TARGET_SIZE } from '../../components/theme';
import { removeHemisphere } from '../../utils/coordinates';
import { AXES, parseEntry } from './coordinateEntry';

const MAX_TEXT_LENGTH = 80;
// Text with these errors may be unfinished, so they wait for a blur or a submit.
const DEFERRED_ERROR_CODES = ['empty', 'invalidFormat'];

/** A decimal keypad has no minus key, so a hemisphere switch stands beside the input. */
export function CoordinateField({ axis, entry, onChange, onSubmit }) {
  const { t } = useTranslation('place', { keyPrefix: 'coordinates' });
  const { hemispheres, formatValue } = AXES[axis];
  const { degrees, errorCode, hemisphere } = parseEntry(axis, entry);
  const isErrorShown =
    errorCode && (entry.isCommitted || !DEFERRED_ERROR_CODES.includes(errorCode));

  return (
    <TextField
      label={t(`${axis}.label`)}
      placeholder={t(`${axis}.placeholder`)}
      inputMode="decimal"
      maxLength={MAX_TEXT_LENGTH}
      value={entry.text}
      onChangeText={(text) => onChange({ ...entry, text, isCommitted: false })}
      onBlur={() => entry.text !== '' && onChange({ ...entry, isCommitted: true })}
      onSubmitEditing={onSubmit}
      error={isErrorShown && t(`${axis}.errors.${errorCode}`)}
      hint={!errorCode && t('readsAs', { value: formatValue(degrees, 4) })}
      accessory={
        <SegmentedControl
          label={t(`${axis}.hemisphereLabel`)}
          options={hemispheres.map((value) => ({
            value,
            label: t(`hemispheres.${value}.letter`),
            accessibilityLabel: t(`hemispheres.${value}.name`),
          }))}
          value={hemisphere}
          style={styles.hemispheres}
          onValueChange={(value) =>
            onChange({ ...entry, text: removeHemisphere(entry.text), hemisphere: value })
          }
        />
      }
    />
  );
}

// Without a width, Yoga gives the growing segments the whole row and leaves the input none.
const styles = StyleSheet.create({
  hemispheres: { width: 2 * TOUCH_TARGET_SIZE, alignSelf: 'stretch' },
});
