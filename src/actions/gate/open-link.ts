import { Refusal } from "../../domain/refusal";
import type { Needs } from "../app-context";
import { withUsualBrightness } from "./bright-screen";

export async function openLink(app: Needs<"device" | "sharing" | "screen">, url: string): Promise<void> {
  if (!(await app.device.isOnline()))
    throw new Refusal("You are offline", "Open the link once you have a connection.");
  await withUsualBrightness(app, () => app.sharing.openLink(url));
}
