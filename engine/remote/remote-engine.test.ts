import fc from "fast-check";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { EngineUnavailable } from "../../src/ports/document-engine";
import { answerWith } from "./answer";
import { frameReader, toFrames } from "./frames";
import { remoteEngine } from "./remote-engine";

const BYTES = Uint8Array.of(1, 2, 3);

const echoingEngine = {
  toJpeg: async (bytes) => bytes,
  openPdf: async (bytes) => ({
    pages: [{ width: 1, height: 1 }],
    render: async () => bytes,
    async close() {},
  }),
};

/** Each request meets the next of `fates`, and is answered once they run out. */
function setUp(...fates) {
  const processes = [];
  const engine = remoteEngine((onNews) => {
    const answer = answerWith(echoingEngine);
    const kill = () => onNews({ type: "died", reason: "killed" });
    const process = {
      kill,
      stop: vi.fn(),
      async send(request) {
        const fate = fates.shift();
        if (fate === "dies") kill();
        else if (fate !== "hangs") onNews(await answer(request));
      },
    };
    processes.push(process);
    void Promise.resolve({ type: "ready" }).then(onNews);
    return process;
  });
  return { engine, processes };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test("it starts on first use and stops when idle", async () => {
  const { engine, processes } = setUp();
  expect(processes).toEqual([]);
  await Promise.all([engine.toJpeg(BYTES, 1), engine.toJpeg(BYTES, 1)]);
  expect(processes).toHaveLength(1);
  expect(processes[0].stop).not.toHaveBeenCalled();
  await vi.runAllTimersAsync();
  expect(processes[0].stop).toHaveBeenCalledOnce();
});

test("an open PDF outlives the process that opened it", async () => {
  const { engine, processes } = setUp();
  const pdf = await engine.openPdf(BYTES);
  processes[0].kill();
  expect(await pdf.render(0)).toEqual(BYTES);
});

test("a call is repeated after one death, and fails after two", async () => {
  expect(await setUp("dies").engine.toJpeg(BYTES, 1)).toEqual(BYTES);
  await expect(setUp("dies", "dies").engine.toJpeg(BYTES, 1)).rejects.toThrow("more memory");
});

test("a file that hangs the engine fails at the time limit, and the next is served", async () => {
  const { engine, processes } = setUp("hangs");
  const outcomes = Promise.allSettled([engine.toJpeg(BYTES, 1), engine.toJpeg(BYTES, 1)]);
  await vi.advanceTimersByTimeAsync(61_000);
  expect(await outcomes).toMatchObject([
    { reason: { message: "Reading it took more than 60 seconds" } },
    { value: BYTES },
  ]);
  expect(processes[0].stop).toHaveBeenCalled();
});

test("an engine that does not start is unavailable, which blames no file", async () => {
  const engine = remoteEngine((onNews) => {
    void Promise.resolve({ type: "died", reason: "offline" }).then(onNews);
    return { stop() {} };
  });
  await expect(engine.toJpeg(BYTES, 1)).rejects.toBeInstanceOf(EngineUnavailable);
});

test("messages cross a text bridge whole, in pieces of bounded size", () => {
  const chunk = 192 * 1024;
  const bytes = fc
    .constantFrom(0, 1, chunk, 2 * chunk + 1)
    .map((length) => new Uint8Array(length).map((_, at) => at % 251));
  const inHex = (messages) =>
    messages.map(({ text, args }) => [text, args.map((arg) => Buffer.from(arg).toString("hex"))]);
  fc.assert(
    fc.property(
      fc.array(fc.record({ text: fc.string({ unit: "binary" }), args: fc.array(bytes, { maxLength: 2 }) }), {
        maxLength: 3,
      }),
      (sent) => {
        const received = [];
        const frames = sent.flatMap((message) => [...toFrames(message)]);
        frames.forEach(frameReader((message) => received.push(structuredClone(message))));
        expect(frames.every(({ length }) => length <= 256 * 1024)).toBe(true);
        expect(inHex(received)).toEqual(inHex(sent));
      },
    ),
    { numRuns: 25 },
  );
});
