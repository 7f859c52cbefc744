import { type Ref, useEffect, useMemo, useState } from "react";
import { FlatList, View } from "react-native";
import { openPages, type Pages } from "../../actions/documents/open-pages";
import type { Size } from "../../domain/documents/prepared";
import type { Attachment } from "../../domain/records/attachment";
import { layOutPages, type PageSlot, pageAt } from "../../domain/tickets/page-layout";
import { useApp } from "../shell/app-context";
import { PageImage } from "./page-image";

export interface PagesProps {
  attachment: Attachment;
  sizes: Size[];
  firstPage: number;
  isTurned: boolean;
}

interface PageListProps extends PagesProps {
  ref: Ref<FlatList<PageSlot>>;
  stage: Size;
  canScroll: boolean;
  onPageChange(page: number): void;
}

function usePages(attachment: Attachment): Pages | undefined {
  const app = useApp();
  const [pages, setPages] = useState<Pages>();
  useEffect(() => {
    const opened = openPages(app, attachment);
    setPages(opened);
    // An engine that has died has nothing left to close.
    return () => void opened.close().catch(() => {});
  }, [app, attachment]);
  return pages;
}

/** Mounts only the pages on screen and their neighbours, however many there are. */
export function PageList({
  ref,
  attachment,
  sizes,
  firstPage,
  isTurned,
  stage,
  canScroll,
  onPageChange,
}: PageListProps) {
  const pages = usePages(attachment);
  const slots = useMemo(() => layOutPages(sizes, stage), [sizes, stage]);
  const roomBelowLastPage = Math.max(stage.height - (slots[slots.length - 1]?.length ?? 0), 0);
  return (
    <FlatList
      ref={ref}
      tabIndex={0}
      // The zoom view starts one point tall and takes its child's size, so a list that shrank to fit would stay so.
      style={{ width: stage.width, height: stage.height, flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ paddingBottom: roomBelowLastPage }}
      data={slots}
      getItemLayout={(_, index) => slots[index] ?? { index, offset: 0, length: 0 }}
      initialScrollIndex={firstPage}
      initialNumToRender={2}
      maxToRenderPerBatch={2}
      windowSize={3}
      scrollEnabled={canScroll}
      onScroll={({ nativeEvent }) => onPageChange(pageAt(slots, nativeEvent.contentOffset.y))}
      renderItem={({ item: { index, width, height, length } }) => (
        <View style={{ height: length, justifyContent: "center" }}>
          {pages && (
            <PageImage
              pages={pages}
              page={index}
              label={attachment.kind === "pdf" ? `Page ${index + 1}` : attachment.fileName}
              width={width}
              height={height}
              original={attachment.kind === "image" ? sizes[index] : undefined}
              isTurned={isTurned}
            />
          )}
        </View>
      )}
    />
  );
}
