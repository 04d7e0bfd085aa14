import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import { useCurrentYear } from '../../../components/useViewedTime';
import { PRO_START_YEAR } from '../../../store/accessPolicy';
import { useAppStore } from '../../../store/StoreContext';
import { formatYear } from '../../../utils/formatTime';
import { parseYear } from '../../../utils/parseYear';

const MAX_TEXT_LENGTH = 24;

export function YearEntry({ onClose }) {
  const { t } = useTranslation('time');
  const setYear = useAppStore((state) => state.setYear);
  const currentYear = useCurrentYear();
  const [text, setText] = useState('');
  const [errorCode, setErrorCode] = useState(null);

  function changeText(newText) {
    setText(newText);
    setErrorCode(null);
  }

  function submitYear() {
    const result = parseYear(text);
    if (result.errorCode) {
      setErrorCode(result.errorCode);
    } else if (result.year < PRO_START_YEAR) {
      setErrorCode('tooEarly');
    } else if (result.year > currentYear) {
      setErrorCode('tooLate');
    } else {
      setYear(result.year, { isAnimated: true });
      onClose();
    }
  }

  const limits = { earliestYear: formatYear(PRO_START_YEAR), latestYear: formatYear(currentYear) };
  return (
    <>
      <TextField
        label={t('yearEntry.label')}
        placeholder={t('yearEntry.placeholder')}
        hint={t('yearEntry.hint')}
        error={errorCode && t(`yearEntry.errors.${errorCode}`, limits)}
        autoFocus
        autoCapitalize="characters"
        keyboardType="numbers-and-punctuation"
        enterKeyHint="go"
        maxLength={MAX_TEXT_LENGTH}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitYear}
        accessory={<Button label={t('yearEntry.submit')} onPress={submitYear} />}
      />
      <Button variant="link" label={t('common:cancel')} onPress={onClose} />
    </>
  );
}
