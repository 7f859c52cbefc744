import type { ComponentProps } from "react";
import { ScrollView } from "react-native";
import { EmptyState } from "../../ui/empty-state";

/** Fills the viewer in a document's place, and scrolls when large text makes it too tall. */
export function Notice(props: ComponentProps<typeof EmptyState>) {
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
      <EmptyState {...props} />
    </ScrollView>
  );
}
