import type { Shot, ShotStatus } from "@/lib/api/types";

export type TimelineShot = Pick<Shot, "id" | "durationSec" | "status">;

/** One shot's interval on the timeline, in whole milliseconds so that sums are exact. */
export interface Clip<T extends TimelineShot = TimelineShot> {
  shot: T;
  startMs: number;
  endMs: number;
}

/** What the timeline strip draws: one clip, or a run of clips too narrow to draw singly. */
export interface Segment {
  firstShotId: string;
  durationMs: number;
  /** The least advanced status in the run, so a segment is green only when all of it is shot. */
  status: ShotStatus;
}

const STATUS_ORDER: ShotStatus[] = ["draft", "ready", "shot"];

/** Lays `shots` end to end, without the dropped ones. */
export function buildClips<T extends TimelineShot>(shots: readonly T[]): Clip<T>[] {
  let endMs = 0;
  return shots
    .filter((shot) => shot.status !== "dropped")
    .map((shot) => {
      const startMs = endMs;
      endMs += Math.round(shot.durationSec * 1000);
      return { shot, startMs, endMs };
    });
}

export function getRuntimeMs(clips: readonly Clip[]): number {
  return clips.at(-1)?.endMs ?? 0;
}

/** Returns the index of the clip that shows at `positionMs`; the last one at or past the end. */
export function findClipIndex(clips: readonly Clip[], positionMs: number): number {
  const index = clips.findIndex((clip) => positionMs < clip.endMs);
  return index === -1 ? clips.length - 1 : index;
}

/** Returns at most `maxCount` segments: one a clip if they fit, else runs of similar duration. */
export function buildSegments(clips: readonly Clip[], maxCount: number): Segment[] {
  const bucketDurationMs = getRuntimeMs(clips) / maxCount;
  const segments = new Map<number, Segment>();

  clips.forEach(({ shot, startMs, endMs }, index) => {
    const bucket = clips.length <= maxCount ? index : Math.floor(startMs / bucketDurationMs);
    const segment = segments.get(bucket) ?? { firstShotId: shot.id, durationMs: 0, status: "shot" };
    segment.durationMs += endMs - startMs;
    if (STATUS_ORDER.indexOf(shot.status) < STATUS_ORDER.indexOf(segment.status)) {
      segment.status = shot.status;
    }
    segments.set(bucket, segment);
  });
  return [...segments.values()];
}
