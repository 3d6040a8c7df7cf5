import type { PlaceReport } from "@companion/core/progress/place";
import { unionOfRanges } from "@companion/core/progress/watched";

const SAVE_EVERY_MS = 10_000;
export const PULSE_MS = 1_000;

/** A stretch of time in one lesson: what has happened since the last save, and when the next is due. */
export class Sitting {
  private unsaved: PlaceReport = {};
  private unsavedMs = 0;
  private pulsedAt = Date.now();
  private savedAt = Date.now();

  constructor(private readonly write: (place: PlaceReport, seconds: number) => void) {}

  /** Says that the learner is here. A long silence was spent elsewhere, or asleep, and is not counted. */
  pulse(): void {
    const sinceMs = Date.now() - this.pulsedAt;
    this.pulsedAt = Date.now();
    if (sinceMs > 0 && sinceMs <= 3 * PULSE_MS) this.unsavedMs += sinceMs;
    if (Math.abs(Date.now() - this.savedAt) >= SAVE_EVERY_MS) this.save();
  }

  resume(): void {
    this.pulsedAt = Date.now();
  }

  /** Returns all that is unsaved. */
  note({ watched, ...place }: PlaceReport): PlaceReport {
    const before = this.unsaved;
    this.unsaved = { ...before, ...place };
    if (watched) this.unsaved.watched = unionOfRanges([...(before.watched ?? []), ...watched]);
    if (place.lastPage) this.unsaved.furthestPage = Math.max(before.furthestPage ?? 0, place.lastPage);
    return this.unsaved;
  }

  /** A place is saved once, so that a device left open does not overwrite one reached on another. */
  save(): void {
    const [place, seconds] = [this.unsaved, this.unsavedMs / 1000];
    this.unsaved = {};
    this.unsavedMs = 0;
    this.savedAt = Date.now();
    this.write(place, seconds);
  }
}
