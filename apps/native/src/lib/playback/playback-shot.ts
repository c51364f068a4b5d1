import type { Shot } from "@/lib/api/types";

/** The fields that playback shows, which a project and a client link both provide. */
export type PlaybackShot = Pick<Shot, "id" | "content" | "dialogue" | "durationSec" | "status"> & {
  number: string;
};
