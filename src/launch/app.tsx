import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import type { Clock } from "../ports/clock";
import type { Device } from "../ports/device";
import { useColors } from "../ui/theme";
import { LaunchFailure } from "./launch-failure";
import type { AppServices } from "./routed-app";

/** The little that the first paint needs. */
export interface LaunchServices {
  clock: Clock;
  device: Pick<Device, "region">;
  /** The text under GLANCE_KEY, or nothing when the app is opening on another screen than the first. */
  readGlance(): Promise<string | undefined>;
}

interface AppProps {
  launch: LaunchServices;
  /** Called after the first paint, so that nothing it imports can delay it. */
  services(): Promise<AppServices>;
}

async function loadApp(services: AppProps["services"]): Promise<ReactNode> {
  const [{ openRoutedApp }, loaded] = await Promise.all([import("./routed-app"), services()]);
  return openRoutedApp(loaded);
}

export function App({ services }: AppProps) {
  const [content, setContent] = useState<ReactNode>();
  useEffect(() => {
    const load = () =>
      loadApp(services).then(setContent, (error) =>
        setContent(<LaunchFailure error={error} onRetry={load} />),
      );
    void load();
  }, [services]);
  return <View style={{ flex: 1, backgroundColor: useColors().ground }}>{content}</View>;
}
