import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { NameField } from '../../components/NameField';
import { MAX_SAVED_VIEW_COUNT } from '../../store/savedViewSlice';
import { useAppStoreApi, useServices } from '../../store/StoreContext';
import { createRecordId } from '../../store/userCollection';
import { suggestViewName } from './suggestViewName';
import { ViewDetails } from './ViewDetails';
import { ViewPicture } from './ViewPicture';
import { captureView } from './viewSnapshot';

const PREVIEW_SIZE = 64;

function SaveViewDialog({ view, onClose }) {
  const { t } = useTranslation('userData');
  const store = useAppStoreApi();
  const [name, setName] = useState(() => suggestViewName(view));
  const [errorCode, setErrorCode] = useState(null);

  function changeName(text) {
    setName(text);
    setErrorCode(null);
  }

  async function submitView() {
    const { saveView, showNotice } = store.getState();
    const saveErrorCode = await saveView({ ...view, name });
    setErrorCode(saveErrorCode);
    if (saveErrorCode) return;
    onClose();
    showNotice(t('views.saved'));
  }

  return (
    <ConfirmDialog
      isVisible
      icon="bookmark-outline"
      title={t('views.save')}
      confirmLabel={t('save')}
      onConfirm={submitView}
      onCancel={onClose}
    >
      <View style={styles.preview}>
        <ViewPicture view={view} size={PREVIEW_SIZE} />
        <View style={styles.details}>
          <ViewDetails view={view} />
        </View>
      </View>
      <NameField
        isLabelHidden
        selectTextOnFocus
        placeholder={t('common:name')}
        value={name}
        errorCode={errorCode}
        onChangeText={changeName}
        onSubmitEditing={submitView}
      />
    </ConfirmDialog>
  );
}

/** Saves the sky as it is at the tap, even if it moves on while the name is typed. */
export function SaveViewButton({ controller }) {
  const { t } = useTranslation('userData', { keyPrefix: 'views' });
  const navigation = useNavigation();
  const store = useAppStoreApi();
  const { clock } = useServices();
  const [capturedView, setCapturedView] = useState(null);
  const [isLimitVisible, setIsLimitVisible] = useState(false);

  function openDialog() {
    const state = store.getState();
    if (state.savedViews.length >= MAX_SAVED_VIEW_COUNT) setIsLimitVisible(true);
    else
      setCapturedView({ id: createRecordId(clock), ...captureView(state, controller.getCamera()) });
  }

  function openSavedViews() {
    setIsLimitVisible(false);
    navigation.navigate('Tabs', { screen: 'Explore', params: { section: 'saved' } }, { pop: true });
  }

  return (
    <>
      <IconButton icon="bookmark-outline" label={t('save')} onPress={openDialog} />
      {capturedView && <SaveViewDialog view={capturedView} onClose={() => setCapturedView(null)} />}
      <ConfirmDialog
        isVisible={isLimitVisible}
        icon="bookmarks-outline"
        title={t('fullTitle')}
        message={t('fullMessage', { maxViewCount: MAX_SAVED_VIEW_COUNT })}
        confirmLabel={t('showList')}
        onConfirm={openSavedViews}
        onCancel={() => setIsLimitVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  details: { flex: 1 },
});
