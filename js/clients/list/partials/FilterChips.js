import {Chip} from '../../../components/Chip';
import {ChipRow, ScrollingChips} from '../../../components/ChipRow';
import {useIsTablet} from '../../../components/Screen';
import {strings} from '../../../strings';

// More chips fit on one line of a tablet only when they are compact.
const MAX_REGULAR_CHIP_COUNT = 5;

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
    id: filterName,
    label: `${strings.clients.filters.names[filterName]} ${entries.length}`,
    isSelected: filterName === selectedFilterName,
    onPress: () => onSelect(filterName),
  }));

  if (!isTablet) {
    return <ScrollingChips chips={chips} {...rowProps} />;
  }
  return (
    <ChipRow isWrapped {...rowProps}>
      {chips.map(({id, ...chipProps}) => (
        <Chip key={id} isCompact={chips.length > MAX_REGULAR_CHIP_COUNT} {...chipProps} />
      ))}
    </ChipRow>
  );
}
