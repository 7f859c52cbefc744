import { router } from "expo-router";
import type { Trip } from "../../domain/records/trip";
import { routes } from "../../domain/routes";
import { discreetWarningWords, expiryWarnings, warningWords } from "../../domain/vault/expiry";
import { Banner } from "../../ui/banner";
import { useSurroundings } from "../../ui/surroundings";
import { useIsGuarded } from "../lock/use-lock";
import { useLibrary } from "../shell/app-context";

/** A trip is seen without unlocking, and in the app switcher, so under a lock it tells no more than it must. */
export function ExpiryWarnings({ trip }: { trip: Trip }) {
  const { today, format } = useSurroundings();
  const isGuarded = useIsGuarded("documents");
  const documents = useLibrary(({ vault }) => vault.documents);
  return expiryWarnings(documents, trip, today).map((warning) => (
    <Banner
      key={warning.document.id}
      tone={warning.when === "soon-after" ? "warning" : "danger"}
      {...(isGuarded ? discreetWarningWords(warning) : warningWords(warning, format))}
      action={{
        label: "Open document",
        onPress: () => router.navigate(routes.myDocument(warning.document.id)),
      }}
    />
  ));
}
