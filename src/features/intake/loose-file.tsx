import FileGlyph from "lucide-react-native/icons/file";
import type { TripPlan } from "../../domain/intake/plan";
import { type Entry, withEntriesChanged } from "../../domain/intake/review";
import { RowGroup } from "../../ui/card";
import { CheckRow, Row } from "../../ui/row";
import type { ChangeReview } from "./open-reviews";

/** A file without a booking, which can still be kept with the trip. */
export function LooseFile({ entry, plan, change }: { entry: Entry; plan: TripPlan; change: ChangeReview }) {
  const row = { icon: FileGlyph, title: entry.files[0]?.name ?? "" };
  const isStored = !entry.isRemoved && !entry.files.some((file) => plan.newFiles.includes(file));
  return (
    <RowGroup>
      {isStored ? (
        <Row {...row} subtitle="Already among this trip's documents" />
      ) : (
        <CheckRow
          {...row}
          subtitle={
            plan.steps.length > 0 ? "No booking found. Attach it as a document" : "Attach it as a document"
          }
          value={!entry.isRemoved}
          onChange={(isOn) => change((review) => withEntriesChanged(review, [entry], { isRemoved: !isOn }))}
        />
      )}
    </RowGroup>
  );
}
