import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_GAP, PAGE_MARGIN } from '@/constants/spacing';
import { useTabInsets } from '@/hooks/useTabInsets';

import { CardListRow } from './CardListRow';
import { Screen, ScreenBody } from './Screen';
import { Text } from './Text';

export function TabTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" preset="screenTitle" style={styles.title}>
      {children}
    </Text>
  );
}

/** A tab whose content is a short column of cards. */
export function TabPage({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const { contentPadding } = useTabInsets();
  return (
    <Screen>
      <ScreenBody contentContainerStyle={{ paddingBottom: contentPadding }}>
        <TabTitle>{title}</TabTitle>
        {children}
      </ScreenBody>
    </Screen>
  );
}

function getItemKey({ id }: { id: string | number }): string {
  return String(id);
}

interface TabListPageProps<Item> {
  header: ReactNode;
  items: readonly Item[];
  /** Rows are recycled among items of the same type. */
  getItemType?: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
}

/** A tab whose content is `header` above a virtualized list. */
export function TabListPage<Item extends { id: string | number }>(
  props: TabListPageProps<Item>,
): ReactElement {
  const { header, items, getItemType, renderRow } = props;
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
        getItemType={getItemType}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        contentContainerStyle={[styles.list, { paddingBottom: contentPadding }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: 4, paddingTop: 4 },
  header: { gap: CARD_GAP, paddingBottom: CARD_GAP },
  list: { paddingHorizontal: PAGE_MARGIN, paddingTop: 8 },
});
