import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {strings} from '../../../strings';

/**
 * @param {object} props
 * @param {ReturnType<import('../clientFilters').groupEntriesByFilter>} props.entriesByFilter
 * @param {import('../clientFilters').FilterName} props.selectedFilterName
 * @param {(filterName: import('../clientFilters').FilterName) => void} props.onSelect
 */
export function FilterChips({entriesByFilter, selectedFilterName, onSelect}) {
  return (
    <ChipRow role="radiogroup" aria-label={strings.clients.filters.label}>
      {Object.entries(entriesByFilter).map(([filterName, entries]) => (
        <Chip
          key={filterName}
          label={`${strings.clients.filters.names[filterName]} ${entries.length}`}
          isSelected={filterName === selectedFilterName}
          onPress={() => onSelect(filterName)}
        />
      ))}
    </ChipRow>
  );
}
