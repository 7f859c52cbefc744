import type { Services } from "../ports/services";
import type { Store } from "../store/store";

/** What every action takes first. Each names the members that it needs with `Needs`. */
export interface AppContext extends Services {
  store: Store;
}

export type Needs<Member extends keyof AppContext> = Pick<AppContext, Member>;
