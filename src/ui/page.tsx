import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./button";
import { SubmitOnEnter } from "./fields/text-field";
import { Column, Inline } from "./layout";
import { goBack, useScreenTitle } from "./navigation";
import { FittedText, Heading } from "./text";
import { useIsCramped } from "./text-scale";
import { column, makeStyles, space } from "./theme";

interface PageProps {
  title: string;
  /** Where Back goes when the page was opened directly. */
  parent?: string;
  /** Icon buttons beside the title. */
  actions?: ReactNode;
  /** The main action. */
  footer?: ReactNode;
  /** What Enter does in the fields of a short form. */
  onSubmit?(): unknown;
  /** Off for a page that brings its own list. */
  scroll?: boolean;
  children: ReactNode;
}

const LONG_TITLE = 24;

/** A screen with a title bar, clear of the notch, the home bar and the keyboard. */
export function Page({ title, parent, actions, footer, onSubmit, scroll = true, children }: PageProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTight = useIsCramped() || title.length > LONG_TITLE;
  useScreenTitle(title);
  const bottom = footer ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: insets.top }]}>
      <Inline gap="xs" style={styles.header}>
        <IconButton icon={ChevronLeft} label="Back" onPress={() => goBack(parent)} />
        <FittedText>
          <Heading level={1} variant={isTight ? "heading" : "title"} numberOfLines={2} style={styles.title}>
            {title}
          </Heading>
        </FittedText>
        {actions}
      </Inline>
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: space.xl + bottom }]}
        >
          <SubmitOnEnter value={onSubmit}>{children}</SubmitOnEnter>
        </ScrollView>
      ) : (
        <Column grow style={[column, { paddingBottom: bottom }]}>
          {children}
        </Column>
      )}
      {footer ? <ActionBar>{footer}</ActionBar> : null}
    </KeyboardAvoidingView>
  );
}

/** Holds a screen's main buttons at the bottom, within the thumb's reach. */
export function ActionBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(useSafeAreaInsets().bottom, space.md) }]}>
      <Inline wrap gap="sm" style={styles.buttons}>
        <FittedText>{children}</FittedText>
      </Inline>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.ground },
  header: { ...column, minHeight: 56, paddingHorizontal: space.xs },
  title: { flex: 1, paddingVertical: space.xs },
  content: { ...column, flexGrow: 1, gap: 20, paddingHorizontal: space.lg, paddingTop: space.sm },
  bar: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.surface,
  },
  buttons: { ...column, paddingHorizontal: space.lg },
}));
