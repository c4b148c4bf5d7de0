import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_GAP, PAGE_MARGIN } from '@/constants/spacing';
import { useTabInsets } from '@/hooks/useTabInsets';

import { CardListRow } from './CardListRow';
import { Screen } from './Screen';

/** FlashList mounts twice this distance beyond the viewport: about four rows. */
const DRAW_DISTANCE = 125;

/**
 * The header is a list item, because FlashList adds the height of a `ListHeaderComponent` to the
 * range of rows that it mounts.
 */
interface HeaderItem {
  id: 'header';
  header: ReactNode;
}

interface RowItem {
  id: string | number;
}

function isHeaderItem(item: RowItem): item is HeaderItem {
  return item.id === 'header';
}

function getItemKey({ id }: RowItem): string {
  return String(id);
}

interface TabListPageProps<Item> {
  header: ReactNode;
  items: readonly Item[];
  /** Rows are recycled among items of the same type. */
  getRowType?: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
}

/** A tab whose content is `header` above a virtualized list. */
export function TabListPage<Item extends RowItem>(props: TabListPageProps<Item>): ReactElement {
  const { header, items, getRowType, renderRow } = props;
  const { contentPadding } = useTabInsets();
  const listRef = useRef<FlashListRef<HeaderItem | Item>>(null);
  useScrollToTop(listRef);
  const data = useMemo<(HeaderItem | Item)[]>(
    () => [{ id: 'header', header }, ...items],
    [header, items],
  );
  const renderItem = useCallback<ListRenderItem<HeaderItem | Item>>(
    ({ item, index }) =>
      isHeaderItem(item) ? (
        <View style={styles.header}>{item.header}</View>
      ) : (
        <CardListRow index={index - 1} rowCount={items.length}>
          {renderRow(item)}
        </CardListRow>
      ),
    [items.length, renderRow],
  );
  return (
    <Screen>
      <FlashList
        ref={listRef}
        testID="tab-list"
        data={data}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        getItemType={(item) => (isHeaderItem(item) ? 'header' : getRowType?.(item))}
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={[styles.list, { paddingBottom: contentPadding }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP, paddingBottom: CARD_GAP },
  list: { paddingHorizontal: PAGE_MARGIN, paddingTop: 8 },
});
