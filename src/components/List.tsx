import { FlatList, StyleSheet, View, type FlatListProps } from "react-native";

import { spacing } from "@/theme";

import { scrollStyles } from "./ScrollArea";

/** A virtualised list with the margins of a `ScrollArea`. */
export function List<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      contentContainerStyle={[scrollStyles.content, styles.content]}
      ListHeaderComponentStyle={styles.header}
      {...props}
      renderItem={(info) => <View style={styles.item}>{props.renderItem?.(info)}</View>}
    />
  );
}

// FlatList does not count `gap` when it measures its rows, so each row carries its own spacing.
const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  item: { paddingBottom: spacing.sm },
});
