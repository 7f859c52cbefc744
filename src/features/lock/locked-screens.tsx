import { useFocusEffect } from "expo-router";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import LockKeyholeOpen from "lucide-react-native/icons/lock-keyhole-open";
import { useCallback } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { AppContext } from "../../actions/app-context";
import { lockOf } from "../../actions/lock/lock";
import { nextCard } from "../../domain/gate/card";
import { CODE_LEAD_MS } from "../../domain/gate/glance";
import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { Column } from "../../ui/layout";
import { ActionBar, Page } from "../../ui/page";
import { attempt } from "../../ui/sheets/dialogs";
import { column, space } from "../../ui/theme";
import { HomeHeader } from "../gate/home-header";
import { NextCard } from "../gate/next-card";
import { useApp } from "../shell/app-context";
import { useLockState } from "./use-lock";

interface UnlockButtonProps {
  reason: string;
  waitsForPress?(app: AppContext): boolean;
}

/** Asks unpressed when its screen comes to the front, and on each return to the app. */
function UnlockButton({ reason, waitsForPress }: UnlockButtonProps) {
  const app = useApp();
  const isAway = useLockState("isAway");
  const unlock = useCallback(() => void attempt(() => lockOf(app).unlock(reason)), [app, reason]);
  useFocusEffect(
    useCallback(() => {
      if (!isAway && !waitsForPress?.(app)) unlock();
    }, [app, isAway, waitsForPress, unlock]),
  );
  return <Button grow icon={LockKeyholeOpen} label="Unlock" onPress={unlock} />;
}

export function LockedDocuments() {
  return (
    <Page title="My documents" footer={<UnlockButton reason="Open My documents" />}>
      <EmptyState
        icon={LockKeyhole}
        title="My documents is locked"
        message="Unlock it with your face, fingerprint or passcode."
      />
    </Page>
  );
}

function isTicketDue({ store, clock }: AppContext): boolean {
  const card = nextCard(store.library().trips, clock.now())?.card;
  return Boolean(card?.hasTicket && card.start - clock.now() <= CODE_LEAD_MS);
}

/** The Next card stands where the home screen has it, and no prompt covers a ticket that is due. */
export function LockedApp() {
  return (
    <Column grow style={{ paddingTop: useSafeAreaInsets().top }}>
      <HomeHeader />
      <ScrollView contentContainerStyle={styles.content}>
        <NextCard />
        <EmptyState
          icon={LockKeyhole}
          title="Your trips are locked"
          message="Your next ticket opens without unlocking."
        />
      </ScrollView>
      <ActionBar>
        <UnlockButton reason="Open your trips" waitsForPress={isTicketDue} />
      </ActionBar>
    </Column>
  );
}

const styles = StyleSheet.create({ content: { ...column, flexGrow: 1, paddingHorizontal: space.lg } });
