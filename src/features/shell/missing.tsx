import { router } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import { routes } from "../../domain/routes";
import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { Page } from "../../ui/page";

/** What a link shows when its target is gone. */
export function Missing({ what }: { what: string }) {
  return (
    <Page title="Not found">
      <EmptyState
        icon={SearchX}
        title={`This ${what} is not here`}
        message="It may have been deleted, or be stored on another device."
      >
        <Button label="Go to trips" onPress={() => router.dismissTo(routes.home)} />
      </EmptyState>
    </Page>
  );
}
