import { memo } from "react";
import { Image, PixelRatio, StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { type CodeDrawing, pathOf } from "../../domain/tickets/barcode";
import { codeScale } from "../../domain/tickets/code-scale";
import { space } from "../../ui/theme";

interface CodePictureProps {
  drawing: CodeDrawing;
  maxWidth: number;
  maxHeight: number;
}

/** Black on white in both themes, since many scanners read nothing else. */
export const CodePicture = memo(function CodePicture({ drawing, maxWidth, maxHeight }: CodePictureProps) {
  const scale = codeScale(drawing, { width: Math.floor(maxWidth), height: maxHeight }, PixelRatio.get());
  const size = { width: Math.round(drawing.width * scale), height: Math.round(drawing.height * scale) };
  return (
    <View
      accessible
      role="img"
      aria-label="Ticket code"
      accessibilityIgnoresInvertColors
      style={[styles.paper, drawing.width > drawing.height * 2 && styles.aroundStrip]}
    >
      {drawing.kind === "vector" ? (
        <Svg {...size}>
          <Path d={pathOf(drawing)} fill="black" transform={`scale(${scale})`} />
        </Svg>
      ) : (
        <Image source={{ uri: `data:image/png;base64,${drawing.pngBase64}` }} fadeDuration={0} style={size} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  paper: { alignItems: "center", paddingVertical: space.sm, backgroundColor: "white" },
  aroundStrip: { paddingVertical: space.xxl },
});
