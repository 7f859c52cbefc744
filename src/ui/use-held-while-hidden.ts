import { useIsFocused } from "expo-router";
import { useEffect, useRef } from "react";

/** The value as it last was while this screen was in front, so that a save does not wait for lists that nobody sees. */
export function useHeldWhileHidden<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const held = useRef(value);
  useEffect(() => {
    if (isFocused) held.current = value;
  });
  return isFocused ? value : held.current;
}
