import { isHandOver } from "../../domain/launch-url";
import { routes } from "../../domain/routes";

/** The address of a shared or opened file is the inbox's business. Null leaves the open screen as it is. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!isHandOver(path)) return path;
  return initial ? routes.home : null;
}
