import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** The server's time at one moment, beside what the phone's two clocks showed then. */
export interface ClockReading {
  server: number;
  /** Runs while the phone sleeps, but the user can set it. */
  wall: number;
  /** Nobody can set it, but it stops in deep sleep. Null once the app has restarted. */
  steady: number | null;
}

export function serverNow({ server, wall, steady }: ClockReading): number {
  return server + (steady === null ? Date.now() - wall : performance.now() - steady);
}

const readingOf = (server: number): { payload: ClockReading } => ({
  payload: { server, wall: Date.now(), steady: performance.now() },
});

export const serverClockSlice = createSlice({
  name: "serverClock",
  initialState: { server: 0, wall: 0, steady: null } as ClockReading,
  reducers: {
    clockRead: { prepare: readingOf, reducer: (_state, { payload }: PayloadAction<ClockReading>) => payload },
  },
  selectors: { selectClock: (reading) => reading },
});

export const { clockRead } = serverClockSlice.actions;
export const { selectClock } = serverClockSlice.selectors;

/** For a phone that wakes and cannot ask the server: only its wall clock knows how long it slept. */
export function afterSleep(reading: ClockReading): number {
  return Math.max(serverNow(reading), reading.server + Date.now() - reading.wall);
}
