import type { Identified } from '@data/cache/collection';
import type { Resource } from '@data/cache/resource';
import { FlashList } from '@shopify/flash-list';
import type { EmptyStateProps } from '@ui/components/EmptyState';
import { spacing } from '@ui/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { ResourceFallback, StaleDataNotice } from './ResourceStatus';
import { useAsyncAction } from './useAsyncAction';

interface ResourceListProps<Item, Data> {
  resource: Resource<Data>;
  /** The rows, in display order. */
  items: Item[];
  renderRow: (item: Item) => ReactNode;
  emptyState: EmptyStateProps;
  header?: ReactNode;
}

/** A list with pull to refresh, and with loading, empty, offline and error states. */
export function ResourceList<Item extends Identified, Data>({
  resource,
  items,
  renderRow,
  emptyState,
  header,
}: ResourceListProps<Item, Data>): ReactNode {
  const [refreshList, isRefreshing] = useAsyncAction(resource.refreshData);
  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      ItemSeparatorComponent={RowDivider}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {items.length > 0 && <StaleDataNotice resource={resource} />}
        </View>
      }
      ListEmptyComponent={<ResourceFallback resource={resource} emptyState={emptyState} />}
      refreshing={isRefreshing}
      onRefresh={refreshList}
      // The default keeps the visible rows in position, which hides a row added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

function RowDivider(): ReactNode {
  return <Divider bold />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.xs },
  row: { paddingVertical: spacing.md },
});
