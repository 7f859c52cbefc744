import { type ReactNode, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import type { Step } from "./swiper";

const STEP_OF_KEY: Record<string, Step | undefined> = { ArrowLeft: -1, ArrowRight: 1 };

interface ArrowKeysProps {
  onStep(step: Step): void;
  /** The focus comes back when this changes, since a button that has just been disabled swallows keys. */
  refocusOn: string;
  children: ReactNode;
}

/** The keyboard's way to swipe. */
export function ArrowKeys({ onStep, refocusOn, children }: ArrowKeysProps) {
  const area = useRef<View>(null);
  useEffect(() => {
    if (refocusOn) area.current?.focus();
  }, [refocusOn]);
  const keys = {
    onKeyDown({ key, altKey, metaKey }: { key: string; altKey?: boolean; metaKey?: boolean }) {
      const step = STEP_OF_KEY[key];
      if (step && !altKey && !metaKey) onStep(step);
    },
  };
  return (
    <View ref={area} tabIndex={-1} {...keys} style={styles.area}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ area: { flex: 1, outlineStyle: "solid", outlineWidth: 0 } });
