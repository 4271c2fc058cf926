import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from '@ui/shared/hooks/useRefreshControl';
import { spacing } from '@ui/shared/theme';

import { CardSegment } from './Card';

export type CardSection<Item> = { header?: ReactNode; items: Item[] };

type SectionRow<Item> = { item: Item; index: number; section: CardSection<Item> };

type CardSectionListProps<Item> = Pick<
  FlashListProps<SectionRow<Item>>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'onEndReached'
> & { sections: CardSection<Item>[]; renderItem: (item: Item) => ReactNode };

/** A screen's virtualised list of cards, each under a header. An empty section is omitted. */
export function CardSectionList<Item extends { id: number | string }>({
  sections,
  renderItem,
  ...listProps
}: CardSectionListProps<Item>): ReactNode {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl();
  const rows = sections.flatMap(section =>
    section.items.map((item, index) => ({ item, index, section })),
  );

  function renderRow({ item, index, section }: SectionRow<Item>): ReactElement {
    return (
      <>
        {index === 0 && (
          <View style={section.header ? styles.sectionHeader : styles.sectionGap}>
            {section.header}
          </View>
        )}
        <CardSegment isFirst={index === 0} isLast={index === section.items.length - 1}>
          {renderItem(item)}
        </CardSegment>
      </>
    );
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={({ item }) => String(item.id)}
      renderItem={({ item: row }) => renderRow(row)}
      // New items are prepended, and the default would keep them above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      ListHeaderComponentStyle={styles.listHeader}
      ListFooterComponentStyle={styles.listFooter}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingHorizontal: spacing.gutter },
  listFooter: { padding: spacing.gutter },
  sectionGap: { height: spacing.md },
  sectionHeader: { padding: spacing.gutter, paddingBottom: spacing.sm },
});
