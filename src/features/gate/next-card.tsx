import { router } from "expo-router";
import { use, useCallback, useEffect, useMemo, useState } from "react";
import { knownDrawing, loadDrawing } from "../../actions/gate/code-drawings";
import { nextCard } from "../../domain/gate/card";
import { dueCodeKey } from "../../domain/gate/glance";
import { useFormat } from "../../ui/surroundings";
import { useApp, useLibrary, useNow } from "../shell/app-context";
import { useLoaded } from "../tickets/use-loaded";
import { RelieveFirstPaint } from "./first-paint-context";
import { NextCardView } from "./next-card-view";

const open = (route: string) => router.navigate(route);

/** The coming event, with its code once that is due. Nothing when no event is ahead. */
export function NextCard() {
  const app = useApp();
  const now = useNow();
  const format = useFormat();
  const trips = useLibrary((library) => library.trips);
  const next = useMemo(() => nextCard(trips, now), [trips, now]);
  const due = next && dueCodeKey(next.card, now) ? next.scanned : undefined;
  const loading = useLoaded(
    useCallback(async () => ({ drawing: due && (await loadDrawing(app, due)) }), [app, due]),
  );
  const drawing = knownDrawing(due) ?? loading.value?.drawing;

  const relieveFirstPaint = use(RelieveFirstPaint);
  const [isLaidOut, setLaidOut] = useState(false);
  const isInPlace = !next || (isLaidOut && loading.value !== undefined);
  useEffect(() => {
    if (isInPlace) relieveFirstPaint(open);
  }, [isInPlace, relieveFirstPaint]);

  if (!next) return null;
  return (
    <NextCardView
      card={next.card}
      drawing={drawing}
      now={now}
      format={format}
      onLayout={() => setLaidOut(true)}
      onPress={() => open(next.card.route)}
    />
  );
}
