import { dequal } from "dequal";

/** The fields of `after` that differ. Saving only these keeps what another tab changed while an editor was open. */
export const changedFields = <Fields extends object>(before: Fields, after: Fields): Partial<Fields> =>
  Object.fromEntries(
    Object.entries(after).filter(([name, value]) => !dequal(value, before[name as keyof Fields])),
  ) as Partial<Fields>;
