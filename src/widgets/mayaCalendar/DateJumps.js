import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, COMPACT_FONT_SCALE } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { TOUCH_TARGET_SIZE } from '../../components/theme';
import { BirthdaySheet } from './BirthdaySheet';
import { FAMOUS_DATES, formatCivilDate, formatLongCount } from './mayaDates';

/** The Today, Birthday and Famous buttons. Each ends in `onJump(dayCount)`. */
export const DateJumps = memo(function DateJumps({ getTodayDayCount, onJump, onBirthdayChange }) {
  const { t } = useTranslation('widgets', { keyPrefix: 'maya' });
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const buttonProps = { isCompact: true, variant: 'secondary', style: styles.button };

  function jumpToDay(dayCount) {
    closeSheet();
    onJump(dayCount);
  }

  function submitBirthday(dayCount) {
    onBirthdayChange(dayCount);
    jumpToDay(dayCount);
  }

  return (
    <View>
      <View style={styles.row}>
        <Button {...buttonProps} label={t('today')} onPress={() => onJump(getTodayDayCount())} />
        <Button
          {...buttonProps}
          label={t('birthday.button')}
          onPress={() => setSheetName('birthday')}
        />
        <Button {...buttonProps} label={t('famous.title')} onPress={() => setSheetName('famous')} />
      </View>
      <BirthdaySheet
        isVisible={sheetName === 'birthday'}
        onSubmit={submitBirthday}
        onClose={closeSheet}
      />
      <Sheet isVisible={sheetName === 'famous'} title={t('famous.title')} onClose={closeSheet}>
        <ListCard>
          {FAMOUS_DATES.map(({ id, dayCount }) => (
            <ListRow
              key={id}
              title={t(`famous.${id}`)}
              subtitle={formatCivilDate(dayCount, 'short')}
              trailing={
                <AppText
                  variant="captionFigure"
                  color="amber"
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                >
                  {formatLongCount(dayCount)}
                </AppText>
              }
              hasChevron={false}
              onPress={() => jumpToDay(dayCount)}
            />
          ))}
        </ListCard>
      </Sheet>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  button: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: 4 },
});
