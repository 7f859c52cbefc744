import Pencil from "lucide-react-native/icons/pencil";
import Sparkles from "lucide-react-native/icons/sparkles";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { changedFields } from "../../domain/changes";
import { categoryOf } from "../../domain/events/category";
import { eventDetails, eventForm } from "../../domain/events/event-form";
import type { Step } from "../../domain/intake/plan-steps";
import { type ReviewItem, withEntriesChanged } from "../../domain/intake/review";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Card, RowGroup } from "../../ui/card";
import { Badge, type Tone } from "../../ui/chips";
import { EventIcon } from "../../ui/event-icon";
import { Column, Inline } from "../../ui/layout";
import { Row, SwitchRow } from "../../ui/row";
import { useFormat } from "../../ui/surroundings";
import { Heading, Text } from "../../ui/text";
import { space } from "../../ui/theme";
import { shortTitle } from "../events/event-card";
import { useLibrary } from "../shell/app-context";
import { DifferenceList } from "./difference-list";
import { editEventForm } from "./form-sheets";
import { ItemSummary } from "./item-summary";
import type { ChangeReview } from "./open-reviews";

/** With less room than this, as in large text, the badge moves below the title. */
const NARROWEST_TITLE = 140;

function statusOf({ action, item, differences }: Step): { label: string; tone: Tone } {
  if (item.finding.cancelled) return { label: "Cancelled", tone: "danger" };
  if (action === "add") return { label: "New", tone: "success" };
  if (action === "none") return { label: "Already saved", tone: "neutral" };
  const changesFacts = item.edits || differences.some(({ isHeldBack }) => !isHeldBack);
  return { label: changesFacts ? "Update" : "New ticket", tone: "accent" };
}

function noteOf({ action, item, voidTicketIds }: Step): string | undefined {
  if (action === "remove") return "This event and its alerts will be removed. Its documents stay.";
  if (item.finding.cancelled) return "No saved event matches it, so there is nothing to remove.";
  return voidTicketIds.length > 0 ? "The old boarding pass moves to Documents." : undefined;
}

export function ItemCard({ step, change }: { step: Step; change: ChangeReview }) {
  const format = useFormat();
  const currency = useLibrary(({ settings }) => settings.homeCurrency);
  const { item, action, before, after, differences, reasons } = step;
  const set = (changes: Partial<ReviewItem>) =>
    change((review) => withEntriesChanged(review, [item], changes));
  const icon = <EventIcon category={categoryOf(after)} />;
  const note = noteOf(step);

  async function edit() {
    const initial = eventForm(after, { currency, decimalMark: format.decimalMark() });
    const form = await editEventForm(initial, reasons);
    if (form) set({ edits: { ...item.edits, ...changedFields(eventDetails(initial), eventDetails(form)) } });
  }

  const button = (label: string, onPress: () => void, glyph?: typeof X) => (
    <Button
      kind="plain"
      icon={glyph}
      label={label}
      aria-label={`${label} ${after.title}`}
      onPress={onPress}
    />
  );
  if (item.isRemoved)
    return (
      <RowGroup>
        <Row
          leading={icon}
          title={after.title}
          color="muted"
          subtitle={before ? "Stays as it is" : "Left out"}
          action={button("Undo", () => set({ isRemoved: false }))}
        />
      </RowGroup>
    );

  return (
    <View role="group" aria-label={after.title}>
      <RowGroup>
        <Card>
          <Inline wrap gap="md">
            {icon}
            <Column style={{ flexGrow: 1, flexBasis: NARROWEST_TITLE }}>
              <Heading level={3} numberOfLines={3}>
                {shortTitle(after)}
              </Heading>
              <Text variant="small" color="muted">
                {format.longDate(after.startAt)}
              </Text>
            </Column>
            <Badge {...statusOf(step)} />
          </Inline>
          <ItemSummary step={step} />
          {before && differences.length > 0 && <DifferenceList before={before} differences={differences} />}
          {note ? <Banner title={note} /> : null}
          {reasons.length > 0 && <Banner tone="warning" title="Check this" detail={reasons.join(" ")} />}
          {item.draftedBy && (
            <Inline>
              <Badge icon={Sparkles} label={item.draftedBy === "sample" ? "Sample draft" : "Read with AI"} />
            </Inline>
          )}
        </Card>
        {(item.overrules || differences.some(({ isHeldBack }) => isHeldBack)) && before && (
          <SwitchRow
            title="Use what the booking says"
            value={item.overrules ?? false}
            onChange={(overrules) => set({ overrules })}
          />
        )}
        {(item.isSeparate || differences.some(({ topic }) => ["start", "reference"].includes(topic))) && (
          <SwitchRow
            title="Add as a separate event"
            value={item.isSeparate ?? false}
            onChange={(isSeparate) => set({ isSeparate })}
          />
        )}
        {action !== "none" && (
          <Inline wrap spread style={{ paddingHorizontal: space.sm }}>
            {action !== "remove" && button("Edit", edit, Pencil)}
            {action === "remove"
              ? button("Keep", () => set({ isRemoved: true }))
              : button(before ? "Skip" : "Remove", () => set({ isRemoved: true }), X)}
          </Inline>
        )}
      </RowGroup>
    </View>
  );
}
