import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Text} from '../../components/Text';
import {formatLongDate} from '../../domain/dates';
import {strings} from '../../strings';
import {CONTENT_COLUMN_STYLE, SPACING} from '../../theme';
import {ThumbnailStrip} from '../partials/ThumbnailStrip';
import {ComparePane} from './ComparePane';
import {getDefaultPair, replaceInPair} from './comparison';

function createStripItem({photo, lashSet, photoIndex}) {
  const date = formatLongDate(lashSet.date);
  return {
    photo,
    label: strings.photos.compare.formatCandidate(date, photoIndex + 1),
    caption: date,
  };
}

/**
 * Two photos, and a strip that replaces the photo of the selected pane.
 *
 * @param {{candidates: import('./comparison').Candidate[], initialPhotoId: string}} props
 */
export function PhotoComparison({candidates, initialPhotoId}) {
  const {width, height} = useWindowDimensions();
  const defaultPair = getDefaultPair(candidates, initialPhotoId);
  const [chosenPair, setChosenPair] = useState(defaultPair);
  const [selectedPaneIndex, setSelectedPaneIndex] = useState(defaultPair[0] === initialPhotoId ? 1 : 0);

  const photoIds = candidates.map(({photo}) => photo.id);
  // Another device can delete a chosen photo.
  const pair = chosenPair.every(id => photoIds.includes(id)) ? chosenPair : defaultPair;
  const flexDirection = width > height ? 'row' : 'column';
  const hint = strings.photos.compare.hints[flexDirection][selectedPaneIndex];
  const items = candidates.map(createStripItem);

  return (
    <>
      <View role="radiogroup" aria-label={strings.photos.compare.panes} style={[styles.panes, styles[flexDirection]]}>
        {pair.map((photoId, paneIndex) => (
          <ComparePane
            key={photoId}
            candidate={candidates[photoIds.indexOf(photoId)]}
            label={items[photoIds.indexOf(photoId)].label}
            isSelected={paneIndex === selectedPaneIndex}
            onSelect={() => setSelectedPaneIndex(paneIndex)}
          />
        ))}
      </View>
      <Text variant="label" color="onSurfaceVariant" isCentered maxFontSizeMultiplier={1.5}>
        {hint}
      </Text>
      <ThumbnailStrip
        label={hint}
        items={items}
        thumbnailSize={52}
        selectedIndex={photoIds.indexOf(pair[selectedPaneIndex])}
        onSelect={index => setChosenPair(replaceInPair(pair, selectedPaneIndex, photoIds[index]))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  panes: {flex: 1, gap: SPACING.sm, paddingVertical: SPACING.sm},
  column: CONTENT_COLUMN_STYLE,
  row: {flexDirection: 'row', paddingHorizontal: SPACING.lg},
});
