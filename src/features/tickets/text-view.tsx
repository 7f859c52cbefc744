import FileText from "lucide-react-native/icons/file-text";
import { useCallback } from "react";
import { FlatList } from "react-native";
import { loadText } from "../../actions/documents/load-prepared";
import type { Attachment } from "../../domain/records/attachment";
import { textBlocks } from "../../domain/tickets/text-blocks";
import { Text } from "../../ui/text";
import { makeStyles, space } from "../../ui/theme";
import { useApp } from "../shell/app-context";
import { turnedIf } from "./rotation";
import { CannotShow, ShareInstead } from "./share-instead";
import { useLoaded } from "./use-loaded";

const renderBlock = ({ item }: { item: string }) => <Text selectable>{item}</Text>;

export function TextView({ attachment, isTurned }: { attachment: Attachment; isTurned: boolean }) {
  const app = useApp();
  const styles = useStyles();
  const { value: blocks, error } = useLoaded(
    useCallback(async () => textBlocks((await loadText(app, attachment)).trimEnd()), [app, attachment]),
  );
  if (error) return <CannotShow attachment={attachment} cause={error} />;
  if (blocks?.[0] === "")
    return (
      <ShareInstead
        attachment={attachment}
        icon={FileText}
        title="There is no text in this file"
        message="Another app may show more of it."
      />
    );
  return (
    <FlatList
      tabIndex={0}
      style={[styles.paper, turnedIf(isTurned)]}
      contentContainerStyle={styles.text}
      data={blocks}
      renderItem={renderBlock}
      initialNumToRender={2}
      windowSize={7}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  paper: { backgroundColor: colors.surface },
  text: { padding: space.lg },
}));
