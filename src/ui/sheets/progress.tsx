import { View } from "react-native";
import { createStore, type StoreApi, useStore } from "zustand";
import type { Task } from "../../domain/task";
import { Button } from "../button";
import { Text } from "../text";
import { makeStyles, radius } from "../theme";
import { showError } from "./dialogs";
import { presentSheet } from "./present";

interface Progress {
  percent: number;
  step?: string;
}

const LEAST_VISIBLE_PERCENT = 4;

function ProgressView({ progress, onCancel }: { progress: StoreApi<Progress>; onCancel(): void }) {
  const styles = useStyles();
  const percent = useStore(progress, (state) => state.percent);
  const step = useStore(progress, (state) => state.step);
  return (
    <>
      <View
        role="progressbar"
        aria-label="Progress"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.done, { width: `${Math.max(percent, LEAST_VISIBLE_PERCENT)}%` }]} />
      </View>
      <Text color="muted" numberOfLines={1} tabular>
        {step ?? `${percent}%`}
      </Text>
      <Button kind="secondary" label="Cancel" onPress={onCancel} />
    </>
  );
}

/** Runs long work behind a progress sheet. Resolves to nothing when it is cancelled, or fails and says why. */
export async function withProgress<Result>(
  title: string,
  work: (task: Task) => Promise<Result>,
): Promise<Result | undefined> {
  const cancellation = new AbortController();
  const progress = createStore<Progress>(() => ({ percent: 0 }));
  let finish = () => {};
  void presentSheet<"finished">({ title, sticky: true }, (close) => {
    finish = () => close("finished");
    return <ProgressView progress={progress} onCancel={close} />;
  }).then((outcome) => outcome ?? cancellation.abort());
  try {
    return await work({
      signal: cancellation.signal,
      onProgress: (fraction, step) => progress.setState({ percent: Math.round(fraction * 100), step }),
    });
  } catch (error) {
    if (!cancellation.signal.aborted) void showError(error);
    return undefined;
  } finally {
    finish();
  }
}

const useStyles = makeStyles((colors) => ({
  track: { height: 8, borderRadius: radius.round, backgroundColor: colors.line },
  done: { height: 8, borderRadius: radius.round, backgroundColor: colors.accent },
}));
