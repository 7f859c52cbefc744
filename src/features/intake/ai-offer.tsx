import Sparkles from "lucide-react-native/icons/sparkles";
import { textForAi } from "../../actions/intake/draft-with-ai";
import { type Review, sourcesWithText, withDraft } from "../../domain/intake/review";
import { plural } from "../../domain/plural";
import { RowGroup } from "../../ui/card";
import { Row } from "../../ui/row";
import { showMessage } from "../../ui/sheets/dialogs";
import { toast } from "../../ui/toast";
import { askAi } from "./ai-sheet";
import { enterByHand } from "./manual-entry";
import type { ChangeReview } from "./open-reviews";

export function AiOffer({ review, change }: { review: Review; change: ChangeReview }) {
  async function improve() {
    const outcome = await askAi(textForAi(review));
    if (!outcome) return;
    if (outcome === "by-hand") return enterByHand(review.tripId);
    const { findings, undated, isSample } = outcome;
    change((latest) => withDraft(latest, findings, isSample ? "sample" : "ai"));
    const found = `The ${isSample ? "sample draft has" : "AI found"} ${plural(findings.length, "booking")}`;
    if (undated.length === 0) toast(found);
    else await showMessage(found, `Left out for want of a date: ${undated.join("; ")}.`);
  }
  // A picture has no text to send.
  if (sourcesWithText(review).length === 0) return null;
  return (
    <RowGroup>
      <Row
        icon={Sparkles}
        color="accent"
        title="Improve with AI"
        aria-label="Improve with AI"
        subtitle="You see the text before it is sent"
        onPress={improve}
      />
    </RowGroup>
  );
}
