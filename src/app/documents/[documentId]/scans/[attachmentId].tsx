import { useLocalSearchParams } from "expo-router";
import { ScanScreen } from "../../../../features/vault/scan-screen";

export default function ScanRoute() {
  const { attachmentId } = useLocalSearchParams<{ attachmentId: string }>();
  return <ScanScreen attachmentId={attachmentId} />;
}
