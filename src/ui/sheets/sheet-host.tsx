import X from "lucide-react-native/icons/x";
import { type ReactNode, useEffect } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../button";
import { Column, Inline, useIsWide } from "../layout";
import { FittedText, Heading } from "../text";
import { makeStyles, radius, space } from "../theme";
import { Overlay } from "./overlay";
import { type OpenSheet, useOpenSheets } from "./present";

const RISE = { points: 40, duration: 160 };

function Sheet({ sheet }: { sheet: OpenSheet }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const drop = useSharedValue(RISE.points);
  // Reanimated skips this when the system asks for reduced motion.
  useEffect(() => drop.set(withTiming(0, { duration: RISE.duration })), [drop]);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  return (
    <Overlay label={sheet.title} withheld={sheet.withheld} onDismiss={sheet.dismiss}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, isWide && styles.wideStage, { paddingTop: insets.top + space.xl }]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => !sheet.sticky}
          onResponderRelease={sheet.dismiss}
        />
        <Animated.View
          style={[
            styles.sheet,
            sheet.tall && styles.tall,
            isWide && styles.wideSheet,
            { paddingBottom: insets.bottom },
            rising,
          ]}
        >
          <Inline spread style={styles.header}>
            <FittedText>
              <Heading variant="title" numberOfLines={4}>
                {sheet.title}
              </Heading>
            </FittedText>
            <IconButton icon={X} label="Close" color="muted" onPress={sheet.dismiss} />
          </Inline>
          {sheet.tall ? (
            sheet.content
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              {sheet.content}
            </ScrollView>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

/** Draws the sheets of `presentSheet` over the app, and keeps the app clear of a notch at its side. */
export function SheetHost({ children }: { children: ReactNode }) {
  const sheets = useOpenSheets();
  const { left, right } = useSafeAreaInsets();
  return (
    <>
      {/* Were it collapsable, each change of aria-hidden would detach the native screens and attach them again. */}
      <Column
        grow
        collapsable={false}
        style={{ marginLeft: left, marginRight: right }}
        aria-hidden={sheets.some(({ withheld }) => !withheld)}
      >
        {children}
      </Column>
      {sheets.map((sheet) => (
        <View key={sheet.id} style={{ display: sheet.withheld ? "none" : "contents" }}>
          <Sheet sheet={sheet} />
        </View>
      ))}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  stage: { flex: 1, justifyContent: "flex-end", alignItems: "center", backgroundColor: colors.scrim },
  wideStage: { justifyContent: "center" },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 520,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.ground,
    boxShadow: `0 0 0 1px ${colors.line}`,
  },
  wideSheet: { borderRadius: radius.sheet, maxHeight: 720, marginBottom: space.xl },
  tall: { flex: 1 },
  header: { padding: space.sm, paddingLeft: space.lg },
  body: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
}));
