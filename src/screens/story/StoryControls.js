import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';

export function StoryControls({ stepIndex, stepCount, onStepChange, onExit }) {
  const { t } = useTranslation('stories');
  const isLastStep = stepIndex === stepCount - 1;
  const actionName = isLastStep ? 'exploreSky' : 'next';

  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        label={t('common:back')}
        disabled={stepIndex === 0}
        onPress={() => onStepChange(stepIndex - 1)}
        style={styles.button}
      />
      {!isLastStep && (
        <Button
          variant="secondary"
          label={t('freeView')}
          aria-label={t('exitToFreeView')}
          onPress={onExit}
          style={styles.button}
        />
      )}
      <Button
        label={t(actionName)}
        actionName={actionName}
        onPress={isLastStep ? onExit : () => onStepChange(stepIndex + 1)}
        style={[styles.button, styles.primary]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  button: { minHeight: 48, paddingHorizontal: 15 },
  primary: { flex: 1 },
});
