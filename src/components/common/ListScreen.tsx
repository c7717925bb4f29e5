import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { ScreenFrame, type TitledScreenProps } from 'src/components/common/ScreenFrame';

/** A row added at the top, by Undo or sync, must appear rather than shift out of view. */
export const NO_POSITION_ANCHOR = { disabled: true };

interface ListScreenProps<Item>
  extends
    TitledScreenProps,
    Pick<FlashListProps<Item>, 'data' | 'renderItem' | 'keyExtractor' | 'getItemType'> {
  emptyState: ReactElement;
  /** The list returns to its top when this changes. */
  scrollKey?: string;
}

export function ListScreen<Item>(props: ListScreenProps<Item>): ReactElement {
  const { data, renderItem, keyExtractor, getItemType, emptyState, scrollKey, ...frameProps } =
    props;
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollKey]);
  return (
    <ScreenFrame
      {...frameProps}
      renderContent={(titleArea, scrollProps) => (
        <FlashList
          {...scrollProps}
          ref={listRef}
          data={data}
          renderItem={renderItem}
          keyExtractor={keyExtractor}
          getItemType={getItemType}
          maintainVisibleContentPosition={NO_POSITION_ANCHOR}
          ListHeaderComponent={titleArea}
          ListEmptyComponent={emptyState}
        />
      )}
    />
  );
}
