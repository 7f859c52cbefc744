/** A listener list whose `emit` plays the outside world. */
export function signal() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(value) {
      for (const listener of [...listeners]) listener(value);
    },
  };
}

export function fakeClock(startAt = "2027-01-07T09:00:00Z") {
  let now = Date.parse(startAt);
  return {
    now: () => now,
    set(at) {
      now = Date.parse(at);
    },
    advance(ms) {
      now += ms;
    },
  };
}

export function fakeDevice(region = {}) {
  const state = {
    timeZone: "Europe/Berlin",
    locale: "en-GB",
    uses24HourClock: true,
    currency: "EUR",
    ...region,
  };
  const foreground = signal();
  const connection = signal();
  let online = true;
  return {
    region: () => ({ ...state }),
    isOnline: async () => online,
    onOnlineChange: connection.subscribe,
    onForegroundChange: foreground.subscribe,
    setRegion: (changes) => Object.assign(state, changes),
    setForeground: foreground.emit,
    setOnline(value) {
      online = value;
      connection.emit(value);
    },
  };
}

export function fakeScreen() {
  const screen = {
    bright: false,
    async brighten() {
      screen.bright = true;
    },
    async restore() {
      screen.bright = false;
    },
  };
  return screen;
}
