import type { Format } from "../format";
import type { PersonalDocument } from "../records/personal-document";
import type { Trip } from "../records/trip";
import { addDays, type IsoDate, twoDigits } from "../time/dates";
import { tripStatus } from "../trips/status";
import { labelOf } from "./documents";
import { currentDocuments, holderKey } from "./renewal";

type ExpiryStatus = "valid" | "soon" | "expired";

interface ExpiryWarning {
  document: PersonalDocument;
  expiresOn: IsoDate;
  when: "already" | "before" | "during" | "soon-after";
}

const SOON_DAYS = 30;
/** A visa or policy that ran out longer ago than this belongs to an earlier trip. */
const FORGOTTEN_AFTER_DAYS = 30;

/** Only for comparing: it can be a 31 February, which sorts where it should. */
function sixMonthsAfter(date: IsoDate): string {
  const [year = 0, month = 0] = date.split("-").map(Number);
  return `${year + Number(month > 6)}-${twoDigits(((month + 5) % 12) + 1)}${date.slice(7)}`;
}

export function expiryStatus(
  { kind, expiresOn }: PersonalDocument,
  today: IsoDate,
): ExpiryStatus | undefined {
  if (!expiresOn) return undefined;
  if (expiresOn < today) return "expired";
  return expiresOn <= (kind === "passport" ? sixMonthsAfter(today) : addDays(today, SOON_DAYS))
    ? "soon"
    : "valid";
}

type TripDates = Pick<Trip, "startDate" | "endDate">;

function timing(expiresOn: IsoDate, trip: TripDates, today: IsoDate): ExpiryWarning["when"] {
  if (expiresOn < today) return "already";
  if (expiresOn < trip.startDate) return "before";
  return expiresOn <= trip.endDate ? "during" : "soon-after";
}

/** The documents that could stop this trip, soonest first. */
export function expiryWarnings(
  documents: readonly PersonalDocument[],
  trip: TripDates,
  today: IsoDate,
): ExpiryWarning[] {
  if (tripStatus(trip, today) === "Past") return [];
  const passportNeededUntil = sixMonthsAfter(trip.endDate);
  const forgottenBefore = addDays(today < trip.startDate ? today : trip.startDate, -FORGOTTEN_AFTER_DAYS);
  const passportHolders = new Set(
    documents.filter(({ kind, expiresOn = "" }) => kind === "passport" && expiresOn >= today).map(holderKey),
  );

  function matters(document: PersonalDocument, expiresOn: IsoDate): boolean {
    if (document.kind === "loyalty") return false;
    if (document.kind !== "passport") return expiresOn >= forgottenBefore && expiresOn < trip.endDate;
    const isLaidAside = expiresOn < forgottenBefore && passportHolders.has(holderKey(document));
    return !isLaidAside && expiresOn <= passportNeededUntil;
  }

  return currentDocuments(documents)
    .flatMap((document) => {
      const { expiresOn } = document;
      return expiresOn && matters(document, expiresOn)
        ? { document, expiresOn, when: timing(expiresOn, trip, today) }
        : [];
    })
    .sort((a, b) => a.expiresOn.localeCompare(b.expiresOn));
}

const WHEN_WORDS: Record<ExpiryWarning["when"], string> = {
  already: "has expired",
  before: "expires before this trip",
  during: "expires during this trip",
  "soon-after": "expires within six months after this trip",
};

export const warningWords = ({ document, expiresOn, when }: ExpiryWarning, format: Format) => ({
  title: `${labelOf(document)} ${WHEN_WORDS[when]}`,
  detail: `Its last day ${when === "already" ? "was" : "is"} ${format.date(expiresOn)}.${
    when === "soon-after" ? " Many countries ask for three or six months more: check the entry rules." : ""
  }`,
});

/** For while My documents is locked: no name, holder or date. */
export const discreetWarningWords = ({ document, when }: ExpiryWarning) => ({
  title: `${document.kind === "passport" ? "A passport" : "One of your documents"} ${WHEN_WORDS[when]}`,
});
