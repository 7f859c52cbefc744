import { expect } from "chai";

/** `isLit` says whether the device is being kept awake. */
export const screenContract = {
  async "is lit until it is restored, and can be lit again"({ screen, isLit }) {
    for (const _round of [1, 2]) {
      await screen.brighten();
      expect(isLit()).to.equal(true);
      await screen.restore();
      expect(isLit()).to.equal(false);
    }
  },
  async "needs one restore, however often it was brightened"({ screen, isLit }) {
    await screen.restore();
    await screen.brighten();
    await screen.brighten();
    await screen.restore();
    expect(isLit()).to.equal(false);
  },
  async "obeys the last of overlapping calls"({ screen, isLit }) {
    await Promise.all([screen.brighten(), screen.restore(), screen.brighten()]);
    expect(isLit()).to.equal(true);
    await Promise.all([screen.restore(), screen.brighten(), screen.restore()]);
    expect(isLit()).to.equal(false);
  },
};
