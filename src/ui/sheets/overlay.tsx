import { type ReactNode, useEffect } from "react";
import { BackHandler, Modal, Platform, StyleSheet, View } from "react-native";
import { useSurroundings } from "../surroundings";

interface OverlayProps {
  label: string;
  /** Out of sight, so Back is not meant for it. */
  withheld?: boolean;
  onDismiss(): void;
  children: ReactNode;
}

/** Modal brings the focus trap and the Escape key. */
function BrowserOverlay({ label, onDismiss, children }: OverlayProps) {
  const { wayfinding } = useSurroundings();
  // Modal forgets its opener when a field inside takes the focus, or one sheet leads to the next.
  useEffect(() => wayfinding?.leaveSheet, [wayfinding]);
  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}

/** Not a Modal: iOS drops a picker or share sheet that is asked for while one is closing. */
function PhoneOverlay({ label, withheld, onDismiss, children }: OverlayProps) {
  useEffect(() => {
    if (withheld) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [withheld, onDismiss]);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}

export const Overlay = Platform.OS === "web" ? BrowserOverlay : PhoneOverlay;
