import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useDiscardConfirmation} from '../../components/useDiscardConfirmation';
import {strings} from '../../strings';
import {CONTENT_COLUMN_STYLE, SPACING} from '../../theme';
import {EMPTY_MAP, isMapEmpty} from '../zones';
import {ControlPanel} from './partials/ControlPanel';
import {EyeArea} from './partials/EyeArea';
import {FreehandControls} from './partials/FreehandControls';
import {PresetRow} from './partials/PresetRow';
import {ZoneControls} from './partials/ZoneControls';
import {useMapDraft} from './useMapDraft';
import {useMapEditor} from './useMapEditor';

const MODE_OPTIONS = Object.entries(strings.lashMap.editor.modes).map(([value, label]) => ({value, label}));

/** Edits `route.params.map`. The result reaches the Set editor through the draft, as null for an empty map. */
export function MapEditorScreen({navigation, route}) {
  const {map: initialMap, lashSetType} = route.params;
  const editor = useMapEditor(initialMap ?? EMPTY_MAP, lashSetType);
  const editedMap = isMapEmpty(editor.map) ? null : editor.map;
  const saveMap = useMapDraft(editedMap);
  const skipDiscardConfirmation = useDiscardConfirmation({
    isDirty: editor.isDirty,
    message: strings.lashMap.editor.discardMessage,
    onDiscard: () => saveMap(initialMap),
  });

  async function submitMap() {
    if (await saveMap(editedMap)) {
      skipDiscardConfirmation();
      navigation.popTo('SetEditor', undefined, {merge: true});
    }
  }

  return (
    <Screen>
      <ScreenHeader
        isModal
        actions={<Button isCompact variant="text" label={strings.common.done} onPress={submitMap} />}>
        <SegmentedControl
          label={strings.lashMap.editor.mode}
          options={MODE_OPTIONS}
          value={editor.mode}
          onChange={editor.setMode}
          style={styles.modeControl}
        />
      </ScreenHeader>
      <View style={styles.content}>
        <PresetRow editor={editor} />
        <EyeArea editor={editor} />
      </View>
      <ControlPanel>
        {editor.mode === 'zones' ? <ZoneControls editor={editor} /> : <FreehandControls editor={editor} />}
      </ControlPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  modeControl: {alignSelf: 'center', width: '100%', maxWidth: 232},
  // The basis reserves room for one eye. With large text the panel shrinks and scrolls instead.
  content: {...CONTENT_COLUMN_STYLE, flexGrow: 1, flexBasis: '48%', gap: SPACING.xs, paddingBottom: SPACING.md},
});
