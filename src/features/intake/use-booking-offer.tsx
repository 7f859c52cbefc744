import ScanText from "lucide-react-native/icons/scan-text";
import { useMemo, useState } from "react";
import { planContext } from "../../actions/intake/plan-context";
import { readAttached } from "../../actions/intake/read-sources";
import { planReview, takesEffect } from "../../domain/intake/plan";
import { storedIdIn } from "../../domain/intake/plan-steps";
import type { Source } from "../../domain/intake/review";
import { emptyReview, withSources } from "../../domain/intake/review";
import { plural } from "../../domain/plural";
import type { Attachment } from "../../domain/records/attachment";
import type { TripRecord } from "../../domain/records/library";
import { Banner } from "../../ui/banner";
import { namesOf } from "../backup/names-of";
import { useApp } from "../shell/app-context";
import { showReview } from "./open-reviews";

/** `lookInto` reads newly attached files. `offer` is a banner for as long as they hold news for the trip. */
export function useBookingOffer(record: TripRecord) {
  const app = useApp();
  const [sources, setSources] = useState<Source[]>([]);

  async function lookInto(attached: Attachment[]) {
    // Nobody asked for this reading, so its failure is not worth an interruption.
    const read = await readAttached(app, attached).catch(() => []);
    setSources((earlier) => [...earlier, ...read]);
  }

  const offer = useMemo(() => {
    const stillAttached = sources.filter(({ files: [own] }) => own && storedIdIn(record, own));
    if (stillAttached.length === 0) return null;
    const review = withSources(emptyReview(record.trip.id), stillAttached);
    const news = planReview(review, planContext(app, [record])).flatMap(({ steps }) =>
      steps.filter(takesEffect),
    );
    if (news.length === 0) return null;
    function open() {
      setSources([]);
      showReview(review);
    }
    return (
      <Banner
        tone="accent"
        icon={ScanText}
        title={`${plural(news.length, "booking")} found`}
        detail={namesOf(news.map(({ after }) => after.title))}
        action={{ label: "Review", onPress: open }}
      />
    );
  }, [app, record, sources]);
  return { lookInto, offer };
}
