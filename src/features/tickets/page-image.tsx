import { memo, useCallback } from "react";
import { ActivityIndicator, Image, StyleSheet, View } from "react-native";
import type { Pages } from "../../actions/documents/open-pages";
import type { Size } from "../../domain/documents/prepared";
import { reasonOf } from "../../domain/refusal";
import { Banner } from "../../ui/banner";
import { space } from "../../ui/theme";
import { useApp } from "../shell/app-context";
import { turnedIf } from "./rotation";
import { useLoaded } from "./use-loaded";

// iOS decodes an image at the size of its view, so the view is laid out larger and scaled down to stay sharp in a zoom.
const OVERSIZE = 2;
/** Android ends an app that draws a bitmap of over 100 MB, at four bytes a pixel. */
const MOST_PIXELS_IN_FULL = 20_000_000;

interface PageImageProps extends Size {
  pages: Pages;
  page: number;
  label: string;
  /** The pixels of a picture, which is shown from its own file. */
  original?: Size;
  isTurned: boolean;
}

/** Holds its picture only while it is mounted. */
export const PageImage = memo(function PageImage({
  pages,
  page,
  label,
  original,
  width,
  height,
  isTurned,
}: PageImageProps) {
  const { files } = useApp();
  const isHuge = original && original.width * original.height > MOST_PIXELS_IN_FULL;
  const { value: uri, error } = useLoaded(
    useCallback(
      async (signal: AbortSignal) => {
        const path = await pages.imagePath(page, signal);
        const address = path && (await files.address(path));
        if (!address) throw new Error("Its file is missing from the device.");
        if (signal.aborted) address.release();
        else signal.addEventListener("abort", () => address.release());
        return address.uri;
      },
      [files, pages, page],
    ),
  );
  return (
    <View style={[styles.page, { width, height }, turnedIf(isTurned)]}>
      {uri ? (
        <Image
          source={{ uri }}
          accessible
          aria-label={label}
          accessibilityIgnoresInvertColors
          resizeMethod={isHuge ? "resize" : "none"}
          fadeDuration={0}
          style={[styles.picture, { width: width * OVERSIZE, height: height * OVERSIZE }]}
        />
      ) : (
        <View style={styles.waiting}>
          {error ? (
            <Banner tone="danger" title={`${label} cannot be shown`} detail={reasonOf(error)} />
          ) : (
            <ActivityIndicator aria-label="Drawing the page" />
          )}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  page: { alignItems: "center", justifyContent: "center", overflow: "hidden", backgroundColor: "white" },
  picture: { pointerEvents: "none", transform: [{ scale: 1 / OVERSIZE }] },
  waiting: { alignSelf: "stretch", padding: space.lg },
});
