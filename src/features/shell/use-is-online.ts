import { useEffect, useState } from "react";
import { useApp } from "./app-context";

/** True until the device says otherwise. */
export function useIsOnline(): boolean {
  const { device } = useApp();
  const [isOnline, setOnline] = useState(true);
  useEffect(() => {
    device.isOnline().then(setOnline, () => {});
    return device.onOnlineChange(setOnline);
  }, [device]);
  return isOnline;
}
