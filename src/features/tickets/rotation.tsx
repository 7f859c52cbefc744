import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ViewStyle } from "react-native";
import { Button, type ButtonProps } from "../../ui/button";

const UPSIDE_DOWN = { transform: [{ rotate: "180deg" }] };

/** The style that turns a view towards the person across the counter. */
export const turnedIf = (isTurned: boolean): ViewStyle | undefined => (isTurned ? UPSIDE_DOWN : undefined);

export function RotateButton(props: Pick<ButtonProps, "onPress" | "disabled">) {
  return <Button grow icon={RotateCw} label="Rotate" {...props} />;
}
