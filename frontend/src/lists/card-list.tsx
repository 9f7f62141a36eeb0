// A virtual list of cards. Its rows are reused as it scrolls, so they must hold no state.
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useImperativeHandle, useRef, type ReactNode, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import { Column, IconButton, PullToRefresh, type Refresher } from "@/components";
import { space } from "@/theme";
import { ListCell } from "./list-cell";

interface Props<Item> extends FlashListProps<Item> {
  header?: ReactNode;
  refresher?: Refresher;
  /** What was searched or filtered for. When it changes, the list goes back to its top. */
  query?: string | null;
  ref?: Ref<FlashListRef<Item> | null>;
}

const idOf = ({ id }: { id: string }) => id;

// Left on, a row that arrives at the top or a cleared filter would leave the list mid-way down.
const FROM_THE_TOP = { disabled: true };

/** A search redraws the rows kept ready out of view too. FlashList keeps twice this height. */
const DRAW_DISTANCE = 150;

// Always the same element, so that a reused row doesn't draw it again.
const GAP = <View style={{ height: space.sm }} />;
const Gap = () => GAP;

export function CardList<Item extends { id: string }>(props: Props<Item>) {
  const { header, refresher, query, ref, ...list } = props;
  const own = useRef<FlashListRef<Item>>(null);
  useImperativeHandle<FlashListRef<Item> | null, FlashListRef<Item> | null>(ref, () => own.current);
  useEffect(() => own.current?.scrollToOffset({ offset: 0, animated: false }), [query]);
  return (
    <FlashList
      ref={own}
      keyExtractor={idOf}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={Gap}
      drawDistance={DRAW_DISTANCE}
      ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FROM_THE_TOP}
      contentContainerStyle={styles.content}
      tabIndex={0}
      refreshControl={refresher && <PullToRefresh {...refresher} />}
      {...list}
    />
  );
}

/** Pulling down can't be done with a mouse or a screen reader. */
export function RefreshButton({ refreshing, refresh }: Refresher) {
  return (
    <IconButton
      icon={refreshing ? "hourglass-outline" : "refresh"}
      label="Refresh"
      disabled={refreshing}
      onPress={() => refresh()}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.sm },
  content: { flexGrow: 1, paddingBottom: space.xl },
});
