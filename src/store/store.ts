import type { Library } from "../domain/records/library";
import type { Unsubscribe } from "../ports/coordinator";
import { applyRecipe, dropUncommitted, keepGlanceTrue, type Recipe } from "./commit";
import { eraseEverything } from "./erase";
import { Ledger, type StoreOptions } from "./ledger";
import { discardLeftovers, findUnknownFiles, type Leftovers } from "./leftovers";
import type { DamagedRecord } from "./load";
import { abandonDeadStagings, runStaging, type Staging } from "./staging";
import { refuseUnsaved } from "./unsaved";

export type { Staging };

export class Store {
  private constructor(private readonly ledger: Ledger) {}

  static async open(options: StoreOptions): Promise<Store> {
    const store = new Store(new Ledger(options));
    await store.refresh();
    // A failed refresh is repeated, and reported, by the next commit.
    options.coordinator.onChange(() => store.refresh().catch(() => {}));
    return store;
  }

  readonly library = (): Library => this.ledger.library;

  readonly damaged = (): DamagedRecord[] => this.ledger.damaged;

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.ledger.listeners.add(listener);
    return () => this.ledger.listeners.delete(listener);
  };

  /** Catches up with what another copy of the app has committed. */
  refresh(): Promise<void> {
    return this.exclusive(async () => {});
  }

  /** Runs `work` on the latest records while no copy of the app can commit. `work` must not commit. */
  exclusive<T>(work: (library: Library) => Promise<T>): Promise<T> {
    return this.ledger.exclusive(() => work(this.ledger.library));
  }

  /** All or nothing. The files of attachments that the recipe removes are deleted afterwards. */
  commit(recipe: Recipe): Promise<void> {
    return this.exclusive(() => applyRecipe(this.ledger, recipe));
  }

  /** A commit of what the app works out by itself, which is no reason for a new backup. */
  commitUpkeep(recipe: Recipe): Promise<void> {
    return this.exclusive(() => applyRecipe(this.ledger, recipe, { isUpkeep: true }));
  }

  /** Lets `work` bring files in without holding up other edits. Rejects with a Refusal or Cancelled. */
  stage<T>(work: (staging: Staging) => Promise<T>): Promise<T> {
    return runStaging(this.ledger, work).catch(refuseUnsaved);
  }

  /** Finishes what a stopped app left half done. */
  tidy(): Promise<void> {
    return this.exclusive(async (library) => {
      await keepGlanceTrue(this.ledger, library);
      await abandonDeadStagings(this.ledger);
      await this.ledger.sweep();
      await dropUncommitted(this.ledger);
    });
  }

  /** Originals that no readable record points to. They are kept, since the records may be what was lost. */
  unknownFiles(): Promise<string[]> {
    return this.exclusive(() => findUnknownFiles(this.ledger));
  }

  /** Whatever has come into use since the traveler chose is spared. */
  discard(leftovers: Leftovers): Promise<void> {
    return this.exclusive(() => discardLeftovers(this.ledger, leftovers));
  }

  /** Deletes every record and file, damaged and unknown ones too. */
  eraseAll(): Promise<void> {
    return this.exclusive(() => eraseEverything(this.ledger));
  }
}
