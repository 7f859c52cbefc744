import { Component, type ComponentProps, type PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { HomeHeader } from "../features/gate/home-header";
import { NextCardView } from "../features/gate/next-card-view";
import { useIsWide } from "../ui/layout";
import { column, LIST_PANE_WIDTH, space } from "../ui/theme";

/** The glance is drawn unvalidated, for speed, and a damaged one must not keep the app from loading. */
class UnlessBroken extends Component<PropsWithChildren> {
  override state = { isBroken: false };

  static getDerivedStateFromError = () => ({ isBroken: true });

  override render() {
    return this.state.isBroken ? null : this.props.children;
  }
}

/** The top of the home screen, exactly where the app will draw it. */
export function FirstPaint(card: ComponentProps<typeof NextCardView>) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      role="main"
      style={[useIsWide() && styles.pane, { paddingTop: top, marginLeft: left, marginRight: right }]}
    >
      <HomeHeader />
      <View style={styles.list}>
        <UnlessBroken>
          <NextCardView {...card} />
        </UnlessBroken>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { width: LIST_PANE_WIDTH },
  list: { ...column, paddingHorizontal: space.lg },
});
