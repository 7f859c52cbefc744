// The VM's setTimeout ignores its delay, so every deadline would pass at once. This keeps timers in order.
const jobs = [];
const timers = new Set();
let now = 0;

setTimeout(() => {
  while (jobs.length > 0 || timers.size > 0) {
    while (jobs.length > 0) for (const job of jobs.splice(0)) job();
    const [next] = [...timers].sort((one, other) => one.due - other.due);
    if (!next) return;
    timers.delete(next);
    now = next.due;
    next.run();
  }
}, 0);

// The VM's promises wait on setImmediate too.
const enqueue = (run, ...values) => jobs.push(() => run(...values));

Object.assign(globalThis, {
  setImmediate: enqueue,
  queueMicrotask: enqueue,
  setTimeout(run, delay = 0, ...values) {
    const timer = { due: now + delay, run: () => run(...values) };
    timers.add(timer);
    return timer;
  },
  clearTimeout: (timer) => timers.delete(timer),
});
