import { Asset } from "expo-asset";
import { createRef, type RefObject } from "react";
import { StyleSheet, View } from "react-native";
import { WebView } from "react-native-webview";
import { create } from "zustand";
import { remoteEngine } from "../../engine/remote/remote-engine";
import { reasonOf } from "../../src/domain/refusal";
import type { DocumentEngine } from "../../src/ports/document-engine";
import { type OpenPage, overTextBridge, type PageEvents } from "./engine-bridge";

interface Page extends PageEvents {
  id: number;
  uri: string;
  view: RefObject<WebView | null>;
}

const useEnginePage = create<{ page?: Page }>(() => ({}));

let lastId = 0;

const openInWebView: OpenPage = (events) => {
  const view = createRef<WebView>();
  let isWanted = true;
  // metro.config.js builds this file before it bundles.
  const { name, type, hash, uri } = Asset.fromModule(require("../../engine/dist/engine.html"));
  // Android unpacks it into a cache that may since have been cleared, which only a new Asset checks.
  new Asset({ name, type, hash, uri }).downloadAsync().then(
    ({ localUri }) => {
      if (isWanted) useEnginePage.setState({ page: { ...events, id: ++lastId, uri: localUri ?? uri, view } });
    },
    (error: unknown) => events.onGone(reasonOf(error)),
  );
  return {
    run: (script) => view.current?.injectJavaScript(script),
    close() {
      isWanted = false;
      useEnginePage.setState({ page: undefined });
    },
  };
};

/** Hermes has no WebAssembly and no canvas, so the engine runs in the WebView of `EngineHost`. */
export const webViewEngine: DocumentEngine = remoteEngine(overTextBridge(openInWebView));

/** Mount it once, beside the app. It draws nothing until the engine is used. */
export function EngineHost() {
  const { page } = useEnginePage();
  if (!page) return null;
  const onKilled = () => page.onGone("the system stopped it");
  return (
    <View aria-hidden style={styles.outOfSight}>
      <WebView
        key={page.id}
        ref={page.view}
        source={{ uri: page.uri }}
        originWhitelist={["file://*"]}
        allowFileAccess
        allowingReadAccessToURL={page.uri}
        onMessage={({ nativeEvent }) => page.onFrame(nativeEvent.data)}
        onError={({ nativeEvent }) => page.onGone(nativeEvent.description)}
        onContentProcessDidTerminate={onKilled}
        onRenderProcessGone={onKilled}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS suspends a WebView that is hidden or has no size.
  outOfSight: { position: "absolute", width: 1, height: 1, opacity: 0.02, pointerEvents: "none" },
});
