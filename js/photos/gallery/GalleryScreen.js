import {memo, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {SCHEMAS} from '../../api/generated/constants';
import {SearchField} from '../../clients/search/SearchField';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import {EmptyState} from '../../components/EmptyState';
import {LoadingState} from '../../components/LoadingState';
import {ReadFailedState} from '../../components/ReadFailedState';
import {Screen, useColumnStyle, useIsTablet} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useAutoClose} from '../../components/useAutoClose';
import {useClient, useIsFirstSync} from '../../context';
import {getSetTypeLabel} from '../../domain/setSummary';
import {parsePatterns} from '../../recordSearch/matchRecords';
import {useRecordScan} from '../../recordSearch/useRecordScan';
import {joinDetails} from '../../sets/joinDetails';
import {strings} from '../../strings';
import {FirstSyncNotice, FirstSyncState} from '../../syncStatus/FirstSyncProgress';
import {SPACING} from '../../theme';
import {countItems, createGalleryScan, filterItems} from './galleryItems';
import {PagedGallery} from './PagedGallery';

const NO_FILTERS = {type: null, isConsentRequired: false};

const GalleryControls = memo(function GalleryControls({
  query,
  onQueryChange,
  filters,
  onFiltersChange,
  hasConsentFilter,
}) {
  const {gallery} = strings.photos;
  return (
    <View style={[useColumnStyle(), styles.controls]}>
      <SearchField
        query={query}
        onChange={onQueryChange}
        aria-label={gallery.search}
        placeholder={strings.recordSearch.placeholder}
        autoCapitalize="none"
      />
      <FirstSyncNotice />
      <ChipRow>
        {hasConsentFilter && (
          <Chip
            role="checkbox"
            label={gallery.hasConsent}
            isSelected={filters.isConsentRequired}
            onPress={() => onFiltersChange({...filters, isConsentRequired: !filters.isConsentRequired})}
          />
        )}
        {SCHEMAS.LashSetFields.properties.type.enum.map(type => (
          <Chip
            key={type}
            role="checkbox"
            label={getSetTypeLabel(type)}
            isSelected={type === filters.type}
            onPress={() => onFiltersChange({...filters, type: type === filters.type ? null : type})}
          />
        ))}
      </ChipRow>
    </View>
  );
});

/** The photos of the sets of the route parameter `clientId`, or of every client without it. */
export function GalleryScreen({route}) {
  const clientId = route.params?.clientId;
  const client = useClient(clientId);
  const isTablet = useIsTablet();
  const isFirstSync = useIsFirstSync();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const scan = useMemo(() => createGalleryScan(clientId, parsePatterns(query)), [clientId, query]);
  const {status, value: foundItemsByDate, retry} = useRecordScan(scan);
  const itemsByDate = useMemo(() => filterItems(foundItemsByDate ?? {}, filters), [foundItemsByDate, filters]);
  const itemCount = countItems(itemsByDate);
  const isFiltered = query !== '' || filters.type !== null || filters.isConsentRequired;
  const hasNoPhotos = status === 'ready' && !isFiltered && itemCount === 0;
  const {gallery, title, formatPhotoCount, viewer} = strings.photos;
  useAutoClose(Boolean(clientId) && !client);

  function showAllPhotos() {
    setQuery('');
    setFilters(NO_FILTERS);
  }

  function renderContent() {
    if (status === 'failed') {
      return <ReadFailedState title={viewer.readFailed} onRetry={retry} />;
    }
    if (itemCount > 0) {
      return <PagedGallery itemsByDate={itemsByDate} selectionKey={JSON.stringify([query, filters])} />;
    }
    if (status === 'scanning') {
      return <LoadingState />;
    }
    if (hasNoPhotos) {
      return isFirstSync ? <FirstSyncState /> : <EmptyState icon="image-multiple-outline" {...gallery.empty} />;
    }
    const message = filters.isConsentRequired ? gallery.noConsentMessage : gallery.noMatchMessage;
    return (
      <EmptyState icon="image-search-outline" title={gallery.noMatchTitle} message={message}>
        <Button label={gallery.showAll} variant="tonal" onPress={showAllPhotos} />
      </EmptyState>
    );
  }

  return (
    <Screen isWide={isTablet}>
      <ScreenHeader
        title={title}
        subtitle={joinDetails([
          client?.name,
          status === 'ready' && !hasNoPhotos && formatPhotoCount(itemCount),
          status === 'scanning' && gallery.loading,
        ])}
      />
      {!hasNoPhotos && (
        <GalleryControls
          query={query}
          onQueryChange={setQuery}
          filters={filters}
          onFiltersChange={setFilters}
          hasConsentFilter={!clientId}
        />
      )}
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {gap: 6, paddingTop: SPACING.xs},
});
