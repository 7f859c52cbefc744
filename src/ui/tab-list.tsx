import { LegendList, type LegendListProps } from "@legendapp/list/react-native";
import { StyleSheet } from "react-native";
import { column, space } from "./theme";

/** Keeps a row of a TabList, or anything above or below the rows, within the column. */
export const tabItem = { ...column, paddingHorizontal: space.lg, paddingTop: space.sm };

/** A list of any length that fills a tab. Its rows are recycled. */
export function TabList<Item>({ contentContainerStyle, ...list }: LegendListProps<Item>) {
  return (
    <LegendList
      {...list}
      recycleItems
      style={styles.list}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingTop: space.sm, paddingBottom: space.xl },
});
