import { expect } from "chai";

export const coordinatorContract = {
  async "runs work under one name alone, in the order asked"({ coordinator }) {
    const steps = [];
    const work = (name) =>
      coordinator.withLock("records", async () => {
        steps.push(`${name} starts`);
        await coordinator.withLock("another name", async () => {});
        steps.push(`${name} ends`);
        return name;
      });
    expect(await Promise.all([work("a"), work("b")])).to.eql(["a", "b"]);
    expect(steps).to.eql(["a starts", "a ends", "b starts", "b ends"]);
  },
  async "passes a failure on, and lets go"({ coordinator }) {
    const failure = new Error("disk full");
    const outcome = await coordinator
      .withLock("records", () => Promise.reject(failure))
      .catch((error) => error);
    expect(outcome).to.equal(failure);
    expect(await coordinator.withLock("records", async () => "free")).to.equal("free");
  },
  async "tells which names are locked"({ coordinator }) {
    expect(await coordinator.isLocked("import")).to.equal(false);
    await coordinator.withLock("import", async () => {
      expect(await coordinator.isLocked("import")).to.equal(true);
      expect(await coordinator.isLocked("export")).to.equal(false);
    });
  },
};

/** For platforms that can run two copies. */
export const twoCopiesContract = {
  async "shares its locks with the other copy"({ coordinator, other }) {
    expect(await coordinator.withLock("shared", () => other.isLocked("shared"))).to.equal(true);
  },
  async "tells the other copy of a change, and not itself"({ coordinator, other }) {
    let heardItself = false;
    coordinator.onChange(() => {
      heardItself = true;
    });
    await new Promise((resolve) => {
      other.onChange(resolve);
      coordinator.announceChange();
    });
    expect(heardItself).to.equal(false);
  },
};
