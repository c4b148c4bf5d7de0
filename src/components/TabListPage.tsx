import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_GAP, PAGE_MARGIN } from '@/constants/spacing';
import { useTabInsets } from '@/hooks/useTabInsets';

import { CardListRow } from './CardListRow';
import { Screen } from './Screen';

/** FlashList mounts twice this distance beyond the viewport: about four rows. */
const DRAW_DISTANCE = 125;

function getItemKey({ id }: { id: string | number }): string {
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
export function TabListPage<Item extends { id: string | number }>(
  props: TabListPageProps<Item>,
): ReactElement {
  const { header, items, getRowType, renderRow } = props;
  const { contentPadding } = useTabInsets();
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  const renderItem = useCallback<ListRenderItem<Item>>(
    ({ item, index }) => (
      <CardListRow index={index} rowCount={items.length}>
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
        data={items}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        getItemType={getRowType}
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        contentContainerStyle={[styles.list, { paddingBottom: contentPadding }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP, paddingBottom: CARD_GAP },
  list: { paddingHorizontal: PAGE_MARGIN, paddingTop: 8 },
});
