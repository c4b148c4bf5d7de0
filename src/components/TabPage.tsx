import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { CARD_GAP, PAGE_MARGIN } from '@/constants/spacing';
import { useTabInsets } from '@/hooks/useTabInsets';

import { CardSlice } from './CardSlice';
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

interface TabListPageProps<Item> {
  header: ReactNode;
  items: readonly Item[];
  /** The number of rows that fit below `header` on a large phone. */
  initialRowCount: number;
  renderRow: (item: Item) => ReactElement;
}

/** A tab whose content is `header` above a virtualized list. */
export function TabListPage<Item extends { id: string | number }>(
  props: TabListPageProps<Item>,
): ReactElement {
  const { header, items, initialRowCount, renderRow } = props;
  const { contentPadding } = useTabInsets();
  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);
  return (
    <Screen>
      <FlatList
        ref={listRef}
        testID="tab-list"
        data={items}
        keyExtractor={(item) => String(item.id)}
        renderItem={({ item, index }) => (
          <CardSlice index={index} rowCount={items.length}>
            {renderRow(item)}
          </CardSlice>
        )}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        initialNumToRender={initialRowCount}
        maxToRenderPerBatch={3}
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
