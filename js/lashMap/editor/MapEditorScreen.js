import {memo, useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Screen, useColumnStyle, useIsLargeText, useIsSmallPhone, useIsTablet} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useDiscardConfirmation} from '../../components/useDiscardConfirmation';
import {strings} from '../../strings';
import {MAX_BAR_FONT_SCALE, SPACING} from '../../theme';
import {STROKE_COLORS} from '../../theme/lashMapColors';
import {getEditedMap} from './editorState';
import {ControlPanel} from './partials/ControlPanel';
import {EyeArea} from './partials/EyeArea';
import {FreehandControls} from './partials/FreehandControls';
import {LayerControls} from './partials/LayerControls';
import {LengthControls} from './partials/LengthControls';
import {PresetPicker} from './partials/PresetPicker';
import {STROKE_WIDTHS} from './strokeEdits';
import {useMapDraft} from './useMapDraft';
import {useMapEditor} from './useMapEditor';

const MODE_OPTIONS = Object.entries(strings.lashMap.editor.modes).map(([value, label]) => ({value, label}));
const DEFAULT_STROKE_STYLE = {color: STROKE_COLORS.pink, width: STROKE_WIDTHS.medium};

/** With large text the modes take a row of their own. */
const EditorHeader = memo(({mode, onModeChange, onDone}) => {
  // On a small phone the three modes need the padding of the buttons beside them.
  const isNarrow = useIsSmallPhone();
  const isLargeText = useIsLargeText();
  const columnStyle = useColumnStyle();
  const modeProps = {label: strings.lashMap.editor.mode, options: MODE_OPTIONS, value: mode, onChange: onModeChange};
  const doneButton = (
    <Button
      isCompact
      variant="text"
      label={strings.common.done}
      maxFontScale={MAX_BAR_FONT_SCALE}
      onPress={onDone}
      style={isNarrow && styles.narrowButton}
    />
  );

  if (isLargeText) {
    return (
      <>
        <ScreenHeader isModal actions={doneButton} />
        <View style={columnStyle}>
          <SegmentedControl {...modeProps} />
        </View>
      </>
    );
  }
  return (
    <ScreenHeader isModal actions={doneButton}>
      <SegmentedControl
        {...modeProps}
        isCompact={isNarrow}
        style={isNarrow ? styles.narrowModeControl : styles.modeControl}
      />
    </ScreenHeader>
  );
});

function Content({children}) {
  return <View style={[useColumnStyle(), styles.content]}>{children}</View>;
}

/** Edits `route.params.map`. The result reaches the Set editor through the draft, as null for an empty map. */
export function MapEditorScreen({navigation, route}) {
  const editor = useMapEditor(route.params.map, route.params.lashSetType);
  const {state, isDirty} = editor;
  const [mode, setMode] = useState('lengths');
  const [strokeStyle, setStrokeStyle] = useState(DEFAULT_STROKE_STYLE);
  const {saveMap, revertMap} = useMapDraft(route.params, isDirty ? getEditedMap(state) : undefined, state.mapName);
  const skipDiscardConfirmation = useDiscardConfirmation({
    isDirty,
    message: strings.lashMap.editor.discardMessage,
    onDiscard: revertMap,
  });

  const submitMap = useCallback(async () => {
    if (await saveMap()) {
      skipDiscardConfirmation();
      navigation.popTo('SetEditor', undefined, {merge: true});
    }
  }, [saveMap, skipDiscardConfirmation, navigation]);

  return (
    <Screen isWide={useIsTablet()}>
      <EditorHeader mode={mode} onModeChange={setMode} onDone={submitMap} />
      <Content>
        <PresetPicker editor={editor} />
        <EyeArea editor={editor} mode={mode} strokeStyle={strokeStyle} />
      </Content>
      <ControlPanel>
        {mode === 'lengths' && <LengthControls editor={editor} />}
        {mode === 'layers' && <LayerControls editor={editor} />}
        {mode === 'freehand' && (
          <FreehandControls editor={editor} strokeStyle={strokeStyle} onStrokeStyleChange={setStrokeStyle} />
        )}
      </ControlPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  narrowButton: {paddingHorizontal: SPACING.xs},
  narrowModeControl: {marginLeft: -SPACING.sm, marginRight: -SPACING.xs},
  modeControl: {alignSelf: 'center', width: '100%', maxWidth: 360},
  // The basis reserves room for one eye. With large text the panel shrinks and scrolls instead.
  content: {flexGrow: 1, flexBasis: '42%', gap: SPACING.xs, paddingBottom: SPACING.sm},
});
