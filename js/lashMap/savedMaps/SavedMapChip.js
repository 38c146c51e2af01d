import {useState} from 'react';
import {Chip} from '../../components/Chip';
import {strings} from '../../strings';
import {SavedMapMenu} from './SavedMapMenu';

const ACCESSIBILITY_ACTIONS = [{name: 'longpress', label: strings.lashMap.savedMaps.options}];

/**
 * The chip of a saved map. A long press offers to rename or delete it.
 *
 * @param {object} props
 * @param {{id: string, name: string}} props.savedMap
 * @param {{id: string, name: string}[]} props.savedMaps
 * @param {boolean} props.isSelected
 * @param {() => void} props.onPress
 */
export function SavedMapChip({savedMap, savedMaps, isSelected, onPress}) {
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  return (
    <>
      <Chip
        icon="bookmark-outline"
        label={savedMap.name}
        isSelected={isSelected}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => setIsMenuVisible(true)}
        onLongPress={() => setIsMenuVisible(true)}
        onPress={onPress}
      />
      <SavedMapMenu
        savedMap={savedMap}
        savedMaps={savedMaps}
        isVisible={isMenuVisible}
        onDismiss={() => setIsMenuVisible(false)}
      />
    </>
  );
}
