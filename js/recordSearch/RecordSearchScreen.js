import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {memo, useEffect, useMemo, useRef, useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ClientCardRow} from '../clients/partials/ClientCardRow';
import {SearchField} from '../clients/search/SearchField';
import {EmptyState} from '../components/EmptyState';
import {LoadingState} from '../components/LoadingState';
import {ReadFailedState} from '../components/ReadFailedState';
import {Screen, useIsLargeText} from '../components/Screen';
import {ScreenHeader} from '../components/ScreenHeader';
import {Text} from '../components/Text';
import {useAnnouncement} from '../components/useAnnouncement';
import {useToday} from '../components/useToday';
import {useClient} from '../context';
import {formatShortDate} from '../domain/dates';
import {strings} from '../strings';
import {FirstSyncNotice} from '../syncStatus/FirstSyncProgress';
import {CONTENT_COLUMN_STYLE, SPACING, useTheme} from '../theme';
import {parsePatterns, quoteMatches} from './matchRecords';
import {createSearchScan} from './scanRecords';
import {useRecordScan} from './useRecordScan';

const ROUTE_NAMES = {lashSet: 'SetDetail', patchTest: 'PatchTests', client: 'ClientDetail'};

/**
 * @param {object} props
 * @param {import('./scanRecords').SearchResults['matches'][number]} props.match
 * @param {RegExp[]} props.patterns
 * @param {string} props.today
 * @param {boolean} props.isFirst
 * @param {boolean} props.isLast
 */
const MatchRow = memo(function MatchRow({match: {entity, record, clientId}, patterns, today, isFirst, isLast}) {
  const navigation = useNavigation();
  const client = useClient(clientId);
  const isLargeText = useIsLargeText();
  // A deleted client leaves the results with the next scan.
  if (!client) {
    return null;
  }
  const date = record.date && formatShortDate(record.date, today);
  const hasReacted = Boolean(record.reactionDetails) || record.result === 'reacted';
  const routeParams = entity === 'lashSet' ? {clientId, lashSetId: record.id} : {clientId};
  const dateText = date && (
    <Text variant="caption" color="onSurfaceVariant" style={!isLargeText && styles.trailingDate}>
      {date}
    </Text>
  );

  return (
    <ClientCardRow
      client={client}
      warningLabel={hasReacted && strings.allergies.reacted}
      subtitleSegments={quoteMatches(entity, record, patterns)}
      subtitleLineCount={3}
      trailing={dateText}
      trailingLabels={[date]}
      isFirst={isFirst}
      isLast={isLast}
      onPress={() => navigation.push(ROUTE_NAMES[entity], routeParams)}
    />
  );
});

/** @param {{results: import('./scanRecords').SearchResults, isScanning: boolean}} props */
const MatchList = memo(function MatchList({results, isScanning}) {
  const {colors} = useTheme();
  const today = useToday();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  const listRef = useRef(null);
  const {matches, matchCount, patterns} = results;
  const summary = strings.recordSearch.formatCounts(results);
  useAnnouncement(isScanning ? null : summary);

  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }, [patterns]);

  function renderRow({item, index}) {
    return (
      <MatchRow
        match={item}
        patterns={patterns}
        today={today}
        isFirst={index === 0}
        isLast={index === matches.length - 1}
      />
    );
  }

  return (
    <>
      <View style={styles.summary}>
        <Text variant="label" color="onSurfaceVariant" maxFontSizeMultiplier={1.5} style={styles.summaryText}>
          {summary}
        </Text>
        {isScanning && <ActivityIndicator aria-label={strings.recordSearch.searching} color={colors.primary} />}
      </View>
      <FlashList
        ref={listRef}
        data={matches}
        keyExtractor={match => match.record.id}
        renderItem={renderRow}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={{...CONTENT_COLUMN_STYLE, paddingBottom}}
        ListFooterComponent={
          matchCount > matches.length ? (
            <Text variant="caption" color="onSurfaceVariant" isCentered style={styles.footer}>
              {strings.recordSearch.formatTruncation(matches.length)}
            </Text>
          ) : null
        }
      />
    </>
  );
});

function SearchOutcome({query}) {
  const scan = useMemo(() => {
    const patterns = parsePatterns(query);
    return patterns.length > 0 ? createSearchScan(patterns) : null;
  }, [query]);
  const {status, value: results, retry} = useRecordScan(scan);
  const {intro, noMatch, readFailed} = strings.recordSearch;

  if (!scan) {
    return <EmptyState icon="text-search" {...intro} />;
  }
  if (status === 'failed') {
    return <ReadFailedState title={readFailed} onRetry={retry} />;
  }
  if (results?.matchCount > 0) {
    return <MatchList results={results} isScanning={status === 'scanning'} />;
  }
  return status === 'scanning' ? <LoadingState /> : <EmptyState icon="text-search" {...noMatch} />;
}

/** The search over sets, patch tests and clients' notes. The route parameter `query` is its initial text. */
export function RecordSearchScreen({route}) {
  const [query, setQuery] = useState(route.params?.query ?? '');
  const {title, label, placeholder} = strings.recordSearch;
  return (
    <Screen>
      <ScreenHeader title={title} />
      <View style={styles.controls}>
        <SearchField
          query={query}
          onChange={setQuery}
          aria-label={label}
          placeholder={placeholder}
          autoCapitalize="none"
          autoFocus={!route.params?.query}
        />
        <FirstSyncNotice />
      </View>
      <SearchOutcome query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {...CONTENT_COLUMN_STYLE, gap: SPACING.sm},
  summary: {...CONTENT_COLUMN_STYLE, flexDirection: 'row', alignItems: 'center', minHeight: 36, marginTop: SPACING.sm},
  summaryText: {flex: 1},
  footer: {padding: SPACING.lg},
  trailingDate: {maxWidth: 64, textAlign: 'right'},
});
