import { View } from "react-native";
import { Refusal, reasonOf } from "../domain/refusal";
import { Tappable } from "../ui/tappable";
import { Heading, Text } from "../ui/text";
import { space } from "../ui/theme";

export function LaunchFailure({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { message, detail } =
    error instanceof Refusal
      ? error
      : { message: "The app could not start", detail: `${reasonOf(error)}\nNothing was deleted.` };
  return (
    <View
      role="main"
      style={{ flex: 1, alignItems: "center", justifyContent: "center", gap: space.md, padding: space.xl }}
    >
      <Heading level={1} variant="title" align="center">
        {message}
      </Heading>
      <Text color="muted" align="center">
        {detail}
      </Text>
      <Tappable onPress={onRetry} style={{ padding: space.md }}>
        <Text color="accent" strong>
          Retry
        </Text>
      </Tappable>
    </View>
  );
}
