import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH } from '../utils/recordName';
import { TextField } from './TextField';

/** The name of a saved view or constellation. `errorCode` is the result of the last save. */
export function NameField({ errorCode, ...fieldProps }) {
  const { t } = useTranslation('components');
  return (
    <TextField
      label={t('common:name')}
      enterKeyHint="done"
      error={errorCode && t(`nameField.errors.${errorCode}`, { maxNameLength: MAX_NAME_LENGTH })}
      {...fieldProps}
    />
  );
}
