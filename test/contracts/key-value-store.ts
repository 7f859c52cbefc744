import { expect } from "chai";

export const keyValueStoreContract = {
  async "has nothing under an unknown key"(store) {
    expect(await store.get("missing")).to.equal(undefined);
    expect(await store.keys()).to.eql([]);
  },
  async "gives any text back unchanged"(store) {
    for (const text of ["", "null", '{"to":"沖縄 ✈️ 🧳"}\n', "x".repeat(1_000_000)]) {
      await store.set("trip/a:1", text);
      expect((await store.get("trip/a:1")) === text).to.equal(true);
    }
    expect(await store.keys()).to.eql(["trip/a:1"]);
  },
  async "reads many in the order asked"(store) {
    await store.setMany(Object.entries({ a: "1", b: "2" }));
    expect(await store.getMany(["b", "missing", "a"])).to.eql(["2", undefined, "1"]);
  },
  async "removes only the named keys, and passes over unknown ones"(store) {
    await store.setMany(Object.entries({ a: "1", ab: "2" }));
    await store.remove(["a", "missing"]);
    expect(await store.keys()).to.eql(["ab"]);
  },
  async "takes empty batches"(store) {
    await store.setMany([]);
    await store.remove([]);
    expect(await store.getMany([])).to.eql([]);
  },
};
