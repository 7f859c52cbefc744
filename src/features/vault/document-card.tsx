import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";
import { joinFacts } from "../../domain/join-facts";
import { plural } from "../../domain/plural";
import type { PersonalDocument } from "../../domain/records/personal-document";
import { daysBetween } from "../../domain/time/dates";
import { KIND_NAMES } from "../../domain/vault/documents";
import { expiryStatus } from "../../domain/vault/expiry";
import { Badge } from "../../ui/chips";
import { Icon } from "../../ui/icon";
import { Column, Inline } from "../../ui/layout";
import { useSurroundings } from "../../ui/surroundings";
import { Tappable } from "../../ui/tappable";
import { FittedText, Text } from "../../ui/text";
import { makeStyles, radius, space, useColors } from "../../ui/theme";
import { KIND_LOOKS } from "./kind-look";
import { MaskedNumber } from "./masked-number";

interface DocumentCardProps {
  document: PersonalDocument;
  /** A later one has taken its place. */
  isRenewed: boolean;
  onPress?(): void;
}

function StatusBadge({ document, isRenewed }: DocumentCardProps) {
  const { today } = useSurroundings();
  const status = expiryStatus(document, today);
  if (isRenewed) return <Badge label="Replaced" />;
  if (status === "expired") return <Badge tone="danger" label="Expired" />;
  if (status === "valid") return <Badge tone="success" label="Valid" />;
  const daysLeft = daysBetween(today, document.expiresOn ?? today);
  return <Badge tone="warning" label={daysLeft > 0 ? `${plural(daysLeft, "day")} left` : "Last day"} />;
}

export function DocumentCard({ document, isRenewed, onPress }: DocumentCardProps) {
  const styles = useStyles();
  const { format } = useSurroundings();
  const { kind, title, holder, number, expiresOn, scanIds } = document;
  const { glyph, color } = KIND_LOOKS[kind];
  const backgroundColor = useColors()[isRenewed ? "muted" : color];
  const Cover = onPress ? Tappable : View;
  const caption = joinFacts(
    title !== KIND_NAMES[kind] && KIND_NAMES[kind],
    scanIds.length > 0 && plural(scanIds.length, "scan"),
  );
  return (
    <View style={styles.card}>
      <Cover {...(onPress && { onPress })} style={[styles.cover, { backgroundColor }]}>
        <View style={styles.emblem}>
          <Icon glyph={glyph} color="surface" size={26} />
        </View>
        <Column grow>
          {caption ? (
            <Text variant="label" color="surface">
              {caption}
            </Text>
          ) : null}
          <FittedText>
            <Text variant="title" color="surface">
              {title}
            </Text>
          </FittedText>
          {holder ? <Text color="surface">{holder}</Text> : null}
        </Column>
        {onPress && <Icon glyph={ChevronRight} color="surface" size={20} />}
      </Cover>
      {number || expiresOn ? (
        <Column gap="sm" style={styles.facts}>
          {number ? <MaskedNumber number={number} /> : null}
          {expiresOn ? (
            <Inline wrap spread gap="sm" align="flex-end">
              <Column>
                <Text variant="label" color="muted">
                  Valid until
                </Text>
                <Text variant="heading" tabular>
                  {format.date(expiresOn)}
                </Text>
              </Column>
              <StatusBadge document={document} isRenewed={isRenewed} />
            </Inline>
          ) : null}
        </Column>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { borderRadius: radius.card, backgroundColor: colors.surface },
  cover: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
  },
  emblem: { padding: space.md, borderWidth: 1.5, borderColor: colors.surface, borderRadius: radius.round },
  facts: { padding: space.lg, paddingTop: space.md },
}));
