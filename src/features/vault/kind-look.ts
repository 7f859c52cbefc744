import BookUser from "lucide-react-native/icons/book-user";
import FileBadge from "lucide-react-native/icons/file-badge";
import Gem from "lucide-react-native/icons/gem";
import IdCard from "lucide-react-native/icons/id-card";
import ShieldPlus from "lucide-react-native/icons/shield-plus";
import Stamp from "lucide-react-native/icons/stamp";
import type { PersonalDocumentKind } from "../../domain/records/personal-document";
import type { Glyph } from "../../ui/icon";
import type { ColorName } from "../../ui/theme";

/** The colours are those of the event signs, whose contrast is known in both themes. */
export const KIND_LOOKS: Record<
  PersonalDocumentKind,
  { glyph: Glyph; color: ColorName; exampleName: string }
> = {
  passport: { glyph: BookUser, color: "car", exampleName: "Irish passport" },
  visa: { glyph: Stamp, color: "ferry", exampleName: "India e-Visa" },
  insurance: { glyph: ShieldPlus, color: "train", exampleName: "Annual travel cover" },
  licence: { glyph: IdCard, color: "event", exampleName: "Driving licence" },
  loyalty: { glyph: Gem, color: "bus", exampleName: "Frequent flyer card" },
  other: { glyph: FileBadge, color: "other", exampleName: "Vaccination card" },
};
