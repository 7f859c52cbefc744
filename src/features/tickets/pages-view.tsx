import { clamp } from "es-toolkit/math/clamp";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { useRef, useState } from "react";
import { type FlatList, StyleSheet, View } from "react-native";
import { ResumableZoom, type ResumableZoomRefType } from "react-native-zoom-toolkit";
import type { Size } from "../../domain/documents/prepared";
import type { PageSlot } from "../../domain/tickets/page-layout";
import { IconButton } from "../../ui/button";
import { Inline } from "../../ui/layout";
import { FittedText, Text } from "../../ui/text";
import { space } from "../../ui/theme";
import { PageList, type PagesProps } from "./page-list";
import { useSwipePause } from "./swiper";

const MOST_ZOOM = 4;
const ZOOM_STEP = 2;
const PAN_STEP = 160;
const PANS = [
  { icon: ArrowLeft, label: "Move left", x: PAN_STEP, y: 0 },
  { icon: ArrowUp, label: "Move up", x: 0, y: PAN_STEP },
  { icon: ArrowDown, label: "Move down", x: 0, y: -PAN_STEP },
  { icon: ArrowRight, label: "Move right", x: -PAN_STEP, y: 0 },
];

/** A PDF's pages, or a picture, to scroll through and zoom into. */
export function PagesView(props: PagesProps) {
  const [stage, setStage] = useState<Size>();
  const [page, setPage] = useState(props.firstPage);
  const [scale, setScale] = useState(1);
  const zoom = useRef<ResumableZoomRefType>(null);
  const list = useRef<FlatList<PageSlot>>(null);
  const pageCount = props.sizes.length;
  const isZoomed = scale > 1;
  useSwipePause(isZoomed);

  function zoomTo(wanted: number) {
    const next = clamp(wanted, 1, MOST_ZOOM);
    zoom.current?.zoom(next);
    setScale(next);
  }

  function panBy(x: number, y: number) {
    const { translateX = 0, translateY = 0 } = zoom.current?.getState() ?? {};
    zoom.current?.setTransformState({ scale, translateX: translateX + x, translateY: translateY + y });
  }

  function turnTo(index: number) {
    setPage(index);
    list.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <>
      {/* A browser lays out a screen under another at no size, which would lose the place in the list. */}
      <View
        style={styles.stage}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setStage(layout)}
      >
        {stage && (
          <ResumableZoom
            ref={zoom}
            maxScale={MOST_ZOOM}
            panEnabled={isZoomed}
            onGestureEnd={() => setScale(zoom.current?.getState().scale ?? 1)}
          >
            <PageList {...props} ref={list} stage={stage} canScroll={!isZoomed} onPageChange={setPage} />
          </ResumableZoom>
        )}
      </View>
      <Inline spread style={styles.tools}>
        <IconButton
          icon={ZoomOut}
          label="Zoom out"
          disabled={!isZoomed}
          onPress={() => zoomTo(scale / ZOOM_STEP)}
        />
        {isZoomed &&
          PANS.map(({ x, y, ...look }) => (
            <IconButton key={look.label} {...look} onPress={() => panBy(x, y)} />
          ))}
        {!isZoomed && pageCount > 1 && (
          <>
            <IconButton
              icon={ChevronUp}
              label="Previous page"
              disabled={page === 0}
              onPress={() => turnTo(page - 1)}
            />
            <FittedText>
              <Text variant="small" align="center" tabular>
                Page {page + 1} of {pageCount}
              </Text>
            </FittedText>
            <IconButton
              icon={ChevronDown}
              label="Next page"
              disabled={page === pageCount - 1}
              onPress={() => turnTo(page + 1)}
            />
          </>
        )}
        <IconButton
          icon={ZoomIn}
          label="Zoom in"
          disabled={scale >= MOST_ZOOM}
          onPress={() => zoomTo(scale * ZOOM_STEP)}
        />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: "hidden" },
  tools: { paddingHorizontal: space.lg },
});
