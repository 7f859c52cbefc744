import Calendar from "lucide-react-native/icons/calendar";
import FileGlyph from "lucide-react-native/icons/file";
import FileArchive from "lucide-react-native/icons/file-archive";
import FileText from "lucide-react-native/icons/file-text";
import Globe from "lucide-react-native/icons/globe";
import ImageGlyph from "lucide-react-native/icons/image";
import Link from "lucide-react-native/icons/link";
import Mail from "lucide-react-native/icons/mail";
import WalletCards from "lucide-react-native/icons/wallet-cards";
import { Image, StyleSheet, View } from "react-native";
import { thumbnailOf } from "../../domain/documents/attachments";
import type { Attachment, AttachmentKind } from "../../domain/records/attachment";
import { type Glyph, Icon } from "../../ui/icon";
import { makeStyles } from "../../ui/theme";
import { useFileUri } from "../shell/use-file-uri";

const GLYPHS: Record<AttachmentKind, Glyph> = {
  image: ImageGlyph,
  pdf: FileText,
  txt: FileText,
  office: FileGlyph,
  zip: FileArchive,
  url: Link,
  pass: WalletCards,
  calendar: Calendar,
  email: Mail,
  html: Globe,
};

/** A document's first page or picture, or else the sign of its kind. */
export function Thumbnail({ attachment }: { attachment: Attachment }) {
  const styles = useStyles();
  const uri = useFileUri(thumbnailOf(attachment));
  return (
    <View aria-hidden style={styles.sheet}>
      {uri ? (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon glyph={GLYPHS[attachment.kind]} color="muted" />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  sheet: {
    width: 46,
    height: 62,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.fill,
  },
}));
