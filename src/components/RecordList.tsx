import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import type { LoadStatus } from '../hooks/useLoadStatus';
import { PAGE_PADDING } from '../theme/theme';
import { SkeletonList } from './SkeletonList';
import { ReadFailure, UnreadableRecordsNotice } from './StorageStates';

/** FlashList lays out every item on each change, so it gets the records a page at a time. */
const PAGE_SIZE = 50;
const STATIC_SCROLL_POSITION = { disabled: true };

interface RecordListProps<Item> {
  records: Item[];
  status: LoadStatus;
  retry(): void;
  unreadableCount: number;
  /** Must be memoized. */
  renderRecord(record: Item): ReactElement;
  emptyState: ReactElement;
  /** A change, such as a new search, scrolls the list back to its start. */
  filterKey?: string;
}

const getRecordId = (record: { id: string }) => record.id;

/** The list of a `useAllRecords` result, with its loading, failure and empty states. */
export function RecordList<Item extends { id: string }>(props: RecordListProps<Item>) {
  const { records, status, retry, unreadableCount, renderRecord, emptyState, filterKey } = props;
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Item>>(null);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const visibleRecords = useMemo(() => records.slice(0, visibleCount), [records, visibleCount]);
  const renderItem = useCallback(
    ({ item }: { item: Item }) => <View style={styles.row}>{renderRecord(item)}</View>,
    [renderRecord],
  );
  const notice = unreadableCount > 0 && (
    <View style={styles.row}>
      <UnreadableRecordsNotice count={unreadableCount} />
    </View>
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  if (status === 'failed') {
    return <ReadFailure onRetry={retry} />;
  }
  if (records.length === 0) {
    return status === 'loading' ? (
      <SkeletonList />
    ) : (
      <ScrollView
        contentContainerStyle={[styles.content, styles.empty]}
        keyboardShouldPersistTaps="handled"
      >
        {notice}
        {emptyState}
      </ScrollView>
    );
  }
  const list = (
    <FlashList
      ref={listRef}
      data={visibleRecords}
      keyExtractor={getRecordId}
      renderItem={renderItem}
      ListHeaderComponent={notice || null}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={STATIC_SCROLL_POSITION}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReachedThreshold={2}
      onEndReached={() =>
        records.length > visibleCount && setVisibleCount(visibleCount + PAGE_SIZE)
      }
    />
  );
  return (
    <>
      {list}
      {status === 'loading' && (
        <View style={styles.progress}>
          <ProgressBar indeterminate aria-label={t('loading')} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: PAGE_PADDING },
  progress: { height: 4 },
  empty: { flexGrow: 1 },
  row: { paddingBottom: 10 },
});
