// React Native's timers and microtasks, which on a phone are C++. They keep
// real time, and run whenever the test gives the phone a turn.
const timers = new Map();
const microtasks = [];
let lastId = 0;

/** What the test hears of at the end of a turn. */
export const outbox = [];

export const reportCrash = text => outbox.push({crash: text});

function guarded(work) {
  try {
    work();
  } catch (error) {
    reportCrash(String(error?.stack ?? error));
  }
}

export const queueMicrotask = work => void microtasks.push(work);

/** One task of the loop, with the microtasks that it leaves. */
export function runTask(work) {
  guarded(work);
  while (microtasks.length > 0) {
    guarded(microtasks.shift());
  }
}

function schedule(work, delay, repeats) {
  const wait = Number(delay) || 0;
  timers.set(++lastId, {work, wait, repeats, dueAt: Date.now() + wait});
  return lastId;
}

export const later = work => schedule(work, 0, false);

export function runDueTimers() {
  const now = Date.now();
  [...timers]
    .filter(([, timer]) => timer.dueAt <= now)
    .sort(([, one], [, other]) => one.dueAt - other.dueAt)
    .forEach(([id, timer]) => {
      // An earlier one may have cleared it.
      if (timers.has(id)) {
        timer.dueAt = now + timer.wait;
        if (!timer.repeats) {
          timers.delete(id);
        }
        runTask(timer.work);
      }
    });
}

const startedAt = Date.now();
const sinceStart = () => Date.now() - startedAt;
const clear = id => void timers.delete(id);

export const TIMER_GLOBALS = {
  nativePerformanceNow: sinceStart,
  setTimeout: (work, delay, ...args) =>
    schedule(() => work(...args), delay, false),
  setInterval: (work, delay, ...args) =>
    schedule(() => work(...args), delay, true),
  requestAnimationFrame: work => schedule(() => work(sinceStart()), 16, false),
  clearTimeout: clear,
  clearInterval: clear,
  cancelAnimationFrame: clear,
  // Hermes's promises use it until React Native puts its own in place.
  setImmediate: queueMicrotask,
};
