import {useRef, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Text} from '../../components/Text';
import {usePlatform} from '../../context';
import {formatLongDate} from '../../domain/dates';
import {strings} from '../../strings';
import {CONTENT_COLUMN_STYLE, MAX_BAR_FONT_SCALE, RADII, SPACING, useTheme} from '../../theme';
import {ThumbnailStrip} from '../partials/ThumbnailStrip';
import {SaveButton, ShareButton, Toolbar} from '../partials/Toolbar';
import {usePhotoUri} from '../usePhotoUri';
import {ComparePane, ComparePaneControls} from './ComparePane';
import {getDefaultPair, replaceInPair} from './comparison';

function createStripItem({photo, lashSet, photoIndex}) {
  const date = formatLongDate(lashSet.date);
  return {photo, label: strings.photos.compare.formatCandidate(date, photoIndex + 1), caption: date};
}

/** Saves or shares the view of `imageRef`, once the full files of both photos are in it. */
function ComparisonToolbar({imageRef, imageKey, candidates: [first, second]}) {
  const {viewCapture} = usePlatform();
  const firstUri = usePhotoUri(first.photo, 'full').uri;
  const secondUri = usePhotoUri(second.photo, 'full').uri;
  const isDisabled = !firstUri || !secondUri;

  async function runWithImage(handleFile) {
    const uri = await viewCapture.captureView(imageRef.current, 'jpg');
    await handleFile(uri).finally(() => viewCapture.deleteFile(uri));
  }

  return (
    <Toolbar>
      <SaveButton key={imageKey} runWithImage={runWithImage} isDisabled={isDisabled} />
      <ShareButton
        clientId={first.lashSet.clientId}
        fileName={strings.photos.compare.fileName}
        runWithImage={runWithImage}
        isDisabled={isDisabled}
      />
    </Toolbar>
  );
}

/**
 * Two photos, and a strip that replaces the photo of the selected pane.
 *
 * @param {{candidates: import('./comparison').Candidate[], initialPhotoId: string}} props
 */
export function PhotoComparison({candidates, initialPhotoId}) {
  const {colors} = useTheme();
  const {width, height} = useWindowDimensions();
  const imageRef = useRef(null);
  const defaultPair = getDefaultPair(candidates, initialPhotoId);
  const [chosenPair, setChosenPair] = useState(defaultPair);
  const [selectedPaneIndex, setSelectedPaneIndex] = useState(defaultPair[0] === initialPhotoId ? 1 : 0);
  const [zoomChangeCount, setZoomChangeCount] = useState(0);

  const photoIds = candidates.map(({photo}) => photo.id);
  // Another device can delete a chosen photo.
  const pair = chosenPair.every(id => photoIds.includes(id)) ? chosenPair : defaultPair;
  const flexDirection = width > height ? 'row' : 'column';
  const hint = strings.photos.compare.hints[flexDirection][selectedPaneIndex];
  const items = candidates.map(createStripItem);
  const panes = pair.map((photoId, paneIndex) => ({
    candidate: candidates[photoIds.indexOf(photoId)],
    label: items[photoIds.indexOf(photoId)].label,
    onSelect: () => setSelectedPaneIndex(paneIndex),
  }));

  return (
    <>
      <View style={[styles.container, styles[flexDirection]]}>
        <View style={styles.frame}>
          <View
            ref={imageRef}
            collapsable={false}
            style={[styles.panes, {flexDirection, backgroundColor: colors.background}]}>
            {panes.map((pane, paneIndex) => (
              <ComparePane
                key={pair[paneIndex]}
                {...pane}
                onZoomChange={() => setZoomChangeCount(count => count + 1)}
              />
            ))}
          </View>
          <View
            role="radiogroup"
            aria-label={strings.photos.compare.panes}
            style={[styles.panes, styles.overlay, {flexDirection}]}>
            {panes.map((pane, paneIndex) => (
              <ComparePaneControls
                key={pair[paneIndex]}
                {...pane}
                label={strings.photos.compare.paneLabels[flexDirection][paneIndex]}
                isSelected={paneIndex === selectedPaneIndex}
              />
            ))}
          </View>
        </View>
      </View>
      <Text variant="label" color="onSurfaceVariant" isCentered maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {hint}
      </Text>
      <ThumbnailStrip
        label={hint}
        items={items}
        thumbnailSize={52}
        selectedIndex={photoIds.indexOf(pair[selectedPaneIndex])}
        onSelect={index => setChosenPair(replaceInPair(pair, selectedPaneIndex, photoIds[index]))}
      />
      <ComparisonToolbar
        imageRef={imageRef}
        imageKey={[...pair, zoomChangeCount].join()}
        candidates={panes.map(pane => pane.candidate)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, marginVertical: SPACING.sm, borderRadius: RADII.card, overflow: 'hidden'},
  panes: {flex: 1, gap: SPACING.xs},
  overlay: {position: 'absolute', inset: 0, pointerEvents: 'box-none'},
  column: CONTENT_COLUMN_STYLE,
  row: {paddingHorizontal: SPACING.lg},
  container: {flex: 1},
});
