import type { ErrorBoundaryProps } from "expo-router";
import { Failure } from "../../ui/failure";

export function ScreenFailure({ error, retry }: ErrorBoundaryProps) {
  return <Failure title="This screen could not be shown" error={error} onRetry={retry} />;
}
