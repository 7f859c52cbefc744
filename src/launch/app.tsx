import { type ReactNode, useCallback, useEffect, useState } from "react";
import { StyleSheet, useColorScheme, View } from "react-native";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { createFormat } from "../domain/format";
import { cardAtGlance } from "../domain/gate/glance";
import { type OpenRoute, RelieveFirstPaint } from "../features/gate/first-paint-context";
import type { Clock } from "../ports/clock";
import type { Device } from "../ports/device";
import { Failure } from "../ui/failure";
import { IsDark, useColors } from "../ui/theme";
import { FirstPaint } from "./first-paint";

/** The little that the first paint needs. */
export interface LaunchServices {
  clock: Clock;
  device: Pick<Device, "region">;
  /** The text under GLANCE_KEY, or nothing when the app is opening on another screen than the first. */
  readGlance(): Promise<string | undefined>;
}

interface AppProps {
  launch: LaunchServices;
  /**
   * Imports the entry point's services, after the first paint, and hands them to `openRoutedApp`. It holds the
   * app's only `import()`: Expo moves whatever two lazy bundles share in front of the first paint.
   */
  loadApp(): Promise<ReactNode>;
}

/** How long the first paint waits for the app's own card, which never comes when the app opens elsewhere. */
const LONGEST_COVER_MS = 1000;

async function readFirstCard({ clock, device, readGlance }: LaunchServices) {
  const reading = readGlance();
  // Locale data is slow to load, and does so while the storage opens.
  const format = createFormat(device.region());
  const text = await reading;
  const now = clock.now();
  const shown = text ? cardAtGlance(text, now) : undefined;
  return shown ? { ...shown, now, format } : null;
}

/** Undefined while it is being read, and null when there is none. */
function useFirstCard(launch: LaunchServices) {
  // An effect would start it only after an empty frame.
  const [reading] = useState(() => readFirstCard(launch).catch(() => null));
  const [card, setCard] = useState<Awaited<typeof reading>>();
  useEffect(() => void reading.then(setCard), [reading]);
  return card;
}

function useLoadedApp(loadApp: AppProps["loadApp"], mayLoad: boolean): ReactNode {
  const [content, setContent] = useState<ReactNode>();
  useEffect(() => {
    const load = () =>
      loadApp().then(setContent, (error) =>
        setContent(<Failure title="The app could not start" error={error} onRetry={load} />),
      );
    if (mayLoad) void load();
  }, [loadApp, mayLoad]);
  return content;
}

/** Paints the Next card at once, loads the app beneath it, and uncovers the app when both look the same. */
function CoveredApp({ launch, loadApp }: AppProps) {
  const ground = { flex: 1, backgroundColor: useColors().ground };
  const first = useFirstCard(launch);
  const content = useLoadedApp(loadApp, first !== undefined);
  const [relief, setRelief] = useState<{ open?: OpenRoute }>();
  const relieve = useCallback(
    (open?: OpenRoute) => setRelief((given) => (given?.open ? given : { open })),
    [],
  );
  const [isPressed, setPressed] = useState(false);
  const [tappedRoute, setTappedRoute] = useState<string>();

  useEffect(() => {
    const timer = content ? setTimeout(() => relieve(), LONGEST_COVER_MS) : undefined;
    return () => clearTimeout(timer);
  }, [content, relieve]);

  useEffect(() => {
    if (tappedRoute) relief?.open?.(tappedRoute);
  }, [tappedRoute, relief]);

  const isCovered = first !== null && (!relief || isPressed);
  return (
    <View style={ground}>
      <View style={ground} collapsable={false} aria-hidden={isCovered}>
        <RelieveFirstPaint value={relieve}>{content}</RelieveFirstPaint>
      </View>
      {isCovered && (
        <SafeAreaProvider initialMetrics={initialWindowMetrics} style={[StyleSheet.absoluteFill, ground]}>
          {first && (
            <FirstPaint
              {...first}
              onPressIn={() => setPressed(true)}
              // A browser reports the press only after the release.
              onPressOut={() => setTimeout(() => setPressed(false))}
              onPress={() => setTappedRoute(first.card.route)}
            />
          )}
        </SafeAreaProvider>
      )}
    </View>
  );
}

export function App(props: AppProps) {
  return (
    <IsDark value={useColorScheme() === "dark"}>
      <CoveredApp {...props} />
    </IsDark>
  );
}
