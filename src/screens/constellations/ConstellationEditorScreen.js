import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DeleteDialog } from '../../components/DeleteDialog';
import { IconButton } from '../../components/IconButton';
import { NameField } from '../../components/NameField';
import { Screen } from '../../components/Screen';
import { selectChartRotationDeg } from '../../store/selectors';
import { useAppStoreApi, useServices } from '../../store/StoreContext';
import { createRecordId } from '../../store/userCollection';
import { normalizeName } from '../../utils/recordName';
import { createDrawing, haveSameLines } from './drawing';
import { DrawingCanvas } from './DrawingCanvas';
import { computeFigureRotation, createFittedView, createTonightView } from './editorView';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

// As tall as the field beside it.
const SAVE_BUTTON_STYLE = { minHeight: 0, alignSelf: 'stretch' };

/** Returns { original, initialView }. A new constellation has an empty name and no lines. */
function createEditorSession(state, constellationId, clock) {
  const stored = state.userConstellations.find(({ id }) => id === constellationId);
  if (stored) return { original: stored, initialView: createFittedView(stored) };
  const rotationDeg = selectChartRotationDeg(state);
  return {
    original: { id: createRecordId(clock), name: '', lines: [] },
    initialView: createTonightView(state.settings.place, state.getNowJdUt(), rotationDeg),
  };
}

/** Route params: `constellationId` is the record to edit; without it a new one is drawn. */
export function ConstellationEditorScreen({ navigation, route }) {
  const { t } = useTranslation('userData');
  const store = useAppStoreApi();
  const { clock } = useServices();
  const [{ original, initialView }] = useState(() =>
    createEditorSession(store.getState(), route.params?.constellationId, clock),
  );
  const canvasRef = useRef(null);
  const [drawing, setDrawing] = useState(() => createDrawing(original.lines));
  const [name, setName] = useState(original.name);
  const [rejection, setRejection] = useState(null);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [isFinished, setIsFinished] = useState(false);

  const { lines } = drawing;
  const isNew = original.lines.length === 0;
  const hasChanges = normalizeName(name) !== original.name || !haveSameLines(lines, original.lines);
  const isRejectionCurrent = rejection?.name === name && rejection.lines === lines;

  // Leaving waits for the render that turns the guard off, and happens once under a double tap.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  async function saveConstellation() {
    const rotationDeg =
      lines.length > 0 ? computeFigureRotation(canvasRef.current.getView(), lines) : 0;
    const fields = { id: original.id, name, lines, rotationDeg };
    const errorCode = await store.getState().saveUserConstellation(fields);
    if (errorCode) setRejection({ errorCode, name, lines });
    else setIsFinished(true);
  }

  async function deleteConstellation(id) {
    if (await store.getState().deleteUserConstellation(id)) setIsFinished(true);
  }

  const deleteButton = (
    <IconButton
      icon="trash-outline"
      label={t('deleteNamed', { name: original.name })}
      onPress={() => setIsConfirmingDelete(true)}
    />
  );
  const nameForm = (
    <NameField
      isLabelHidden
      autoCapitalize="words"
      placeholder={t('editor.namePlaceholder')}
      value={name}
      errorCode={isRejectionCurrent ? rejection.errorCode : null}
      onChangeText={setName}
      accessory={<Button label={t('save')} onPress={saveConstellation} style={SAVE_BUTTON_STYLE} />}
    />
  );

  return (
    <Screen
      title={t(isNew ? 'editor.newTitle' : 'editor.editTitle')}
      hasBackButton
      isScrollable={false}
      action={!isNew && deleteButton}
      footer={nameForm}
    >
      <DrawingCanvas
        ref={canvasRef}
        initialView={initialView}
        drawing={drawing}
        onDrawingChange={setDrawing}
      />
      <UnsavedChangesGuard isActive={hasChanges && !isFinished} />
      <DeleteDialog
        record={isConfirmingDelete ? original : null}
        onDelete={deleteConstellation}
        onClose={() => setIsConfirmingDelete(false)}
      />
    </Screen>
  );
}
