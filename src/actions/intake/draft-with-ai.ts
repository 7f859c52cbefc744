import type { Finding } from "../../domain/intake/finding";
import { maskText } from "../../domain/intake/mask-text";
import { type Review, sourcesWithText } from "../../domain/intake/review";
import type { ExtractorStatus } from "../../ports/itinerary-extractor";
import type { Needs } from "../app-context";
import { deviceToday } from "../device-time";
import { checkDraft } from "./check-draft";

type Drafter = Needs<"store" | "backend" | "device" | "clock">;

export interface CheckedDraft {
  findings: Finding[];
  /** The titles of items that came without a date, and were left out. */
  undated: string[];
  isSample: boolean;
}

const extractorOf = ({ backend, store }: Drafter) => backend.connect(store.library().settings.backendUrl);

/** Sends no text. */
export const aiStatus = (app: Drafter): Promise<ExtractorStatus> => extractorOf(app).extractorStatus();

/** What the traveler is asked to let go. Its line ends are those that a text field shows. */
export const textForAi = (review: Review): string =>
  maskText(
    sourcesWithText(review)
      .map(({ text }) => text.trim())
      .join("\n\n")
      .replace(/\r\n?/g, "\n"),
  );

/** Sends exactly `text`, which the traveler has seen and confirmed. */
export async function draftWithAi(app: Drafter, text: string, signal?: AbortSignal): Promise<CheckedDraft> {
  const draft = await extractorOf(app).extract(text, signal);
  return { ...checkDraft(draft, text, deviceToday(app)), isSample: draft.sample ?? false };
}
