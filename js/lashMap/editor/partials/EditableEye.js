import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {strings} from '../../../strings';
import {CornerLabel} from '../../partials/CornerLabel';
import {EyeCard} from '../../partials/EyeCard';
import {canAddStroke} from '../strokeEdits';
import {copyEyeZones} from '../zoneEdits';
import {DrawingOverlay} from './DrawingOverlay';
import {EmptyMapHint} from './EmptyMapHint';
import {ZoneOverlay} from './ZoneOverlay';

/** @param {{editor: import('../useMapEditor').MapEditor, eye: import('../../zones').Eye, width: number}} props */
export function EditableEye({editor, eye, width}) {
  const {map, selection} = editor;
  const {eyeNames, innerCorner, outerCorner} = strings.lashMap;
  const isZoneMode = editor.mode === 'zones';
  const hasHint = isZoneMode && map.zones.length === 0 && selection.zoneId.eye === eye;
  return (
    <View style={{width}}>
      <EyeCard map={map} eye={eye} labelVariant="editor" selection={isZoneMode ? selection : undefined}>
        <CornerLabel isPrimary corner="topLeft" text={eyeNames[eye]} />
        <CornerLabel corner="bottomLeft" text={eye === 'R' ? outerCorner : innerCorner} />
        <CornerLabel corner="bottomRight" text={eye === 'R' ? innerCorner : outerCorner} />
        {hasHint && <EmptyMapHint />}
        {isZoneMode && <ZoneOverlay editor={editor} eye={eye} width={width} />}
        {isZoneMode && (
          <IconButton
            icon="flip-horizontal"
            color="brand"
            label={strings.lashMap.editor.copyEye[eye]}
            isDisabled={!map.zones.some(zone => zone.eye === eye)}
            onPress={() => editor.editMap(currentMap => copyEyeZones(currentMap, eye))}
            style={styles.copyButton}
          />
        )}
        {!isZoneMode && canAddStroke(map) && (
          <DrawingOverlay eye={eye} width={width} strokeStyle={editor.strokeStyle} onStrokeEnd={editor.commitStroke} />
        )}
      </EyeCard>
    </View>
  );
}

const styles = StyleSheet.create({
  copyButton: {position: 'absolute', top: 0, right: 0},
});
