import {clamp} from 'es-toolkit';
import {useCallback, useEffect, useRef} from 'react';
import {useWindowDimensions} from 'react-native';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {useIsTablet} from '../../../components/Screen';
import {strings} from '../../../strings';
import {MAX_CONTENT_WIDTH, SPACING} from '../../../theme';

// More chips fit on one line of a tablet only when they are compact.
const MAX_REGULAR_CHIP_COUNT = 5;

/** One line of chips, which scrolls only as far as it must to show a newly selected one. */
function ScrollingChips({chips, selectedFilterName, ...rowProps}) {
  const rowWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const rowRef = useRef(null);
  const offsetRef = useRef(0);
  const layoutsByFilterRef = useRef({});

  const scrollToSelectedChip = useCallback(() => {
    const layout = layoutsByFilterRef.current[selectedFilterName];
    if (layout) {
      const minOffset = layout.x + layout.width + SPACING.lg - rowWidth;
      const maxOffset = layout.x - SPACING.lg;
      rowRef.current.scrollTo({x: clamp(offsetRef.current, minOffset, maxOffset), animated: false});
    }
  }, [selectedFilterName, rowWidth]);

  useEffect(scrollToSelectedChip, [scrollToSelectedChip]);

  // The row is mounted again after a search, and has no layouts when the effect runs.
  // Later layouts come from a changed count, and must not move the row.
  function handleChipLayout(filterName, layout) {
    const isFirstLayout = !layoutsByFilterRef.current[filterName];
    layoutsByFilterRef.current[filterName] = layout;
    if (isFirstLayout && filterName === selectedFilterName) {
      scrollToSelectedChip();
    }
  }

  function handleScroll({nativeEvent}) {
    offsetRef.current = nativeEvent.contentOffset.x;
  }

  return (
    <ChipRow ref={rowRef} scrollEventThrottle={16} onScroll={handleScroll} {...rowProps}>
      {chips.map(({filterName, ...chipProps}) => (
        <Chip
          key={filterName}
          onLayout={event => handleChipLayout(filterName, event.nativeEvent.layout)}
          {...chipProps}
        />
      ))}
    </ChipRow>
  );
}

/**
 * @param {object} props
 * @param {ReturnType<import('../clientFilters').groupEntriesByFilter>} props.entriesByFilter
 * @param {import('../clientFilters').FilterName} props.selectedFilterName
 * @param {(filterName: import('../clientFilters').FilterName) => void} props.onSelect
 */
export function FilterChips({entriesByFilter, selectedFilterName, onSelect}) {
  const isTablet = useIsTablet();
  const rowProps = {role: 'radiogroup', 'aria-label': strings.clients.filters.label};
  const chips = Object.entries(entriesByFilter).map(([filterName, entries]) => ({
    filterName,
    label: `${strings.clients.filters.names[filterName]} ${entries.length}`,
    isSelected: filterName === selectedFilterName,
    onPress: () => onSelect(filterName),
  }));

  if (!isTablet) {
    return <ScrollingChips chips={chips} selectedFilterName={selectedFilterName} {...rowProps} />;
  }
  return (
    <ChipRow isWrapped {...rowProps}>
      {chips.map(({filterName, ...chipProps}) => (
        <Chip key={filterName} isCompact={chips.length > MAX_REGULAR_CHIP_COUNT} {...chipProps} />
      ))}
    </ChipRow>
  );
}
