import { View } from "react-native";
import { Refusal, reasonOf } from "../domain/refusal";
import { Tappable } from "./tappable";
import { Heading, Text } from "./text";
import { space } from "./theme";

export function Failure({ title, error, onRetry }: { title: string; error: unknown; onRetry(): void }) {
  const { message, detail } =
    error instanceof Refusal ? error : { message: title, detail: `${reasonOf(error)}\nNothing was deleted.` };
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
