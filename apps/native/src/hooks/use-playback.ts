import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { getClockPosition, getNextTickDelay, type PlaybackClock } from "@/lib/playback/clock";

export interface Playback {
  positionMs: number;
  isPlaying: boolean;
  hasEnded: boolean;
  togglePlayback: () => void;
  seek: (positionMs: number) => void;
}

function pauseClock(clock: PlaybackClock): PlaybackClock {
  return { offsetMs: getClockPosition(clock, performance.now()), startedAt: null };
}

/** Plays from `initialPositionMs` on mount. Pauses at `runtimeMs` and in the background. */
export function usePlayback(runtimeMs: number, initialPositionMs: number): Playback {
  const [positionMs, setPositionMs] = useState(initialPositionMs);
  const [clock, setClock] = useState<PlaybackClock>(() => ({
    offsetMs: initialPositionMs,
    startedAt: performance.now(),
  }));
  const isPlaying = clock.startedAt !== null;
  const hasEnded = positionMs >= runtimeMs;

  useEffect(() => {
    if (clock.startedAt === null) return;
    const tick = () => {
      const tickPositionMs = Math.min(getClockPosition(clock, performance.now()), runtimeMs);
      setPositionMs(tickPositionMs);
      if (tickPositionMs === runtimeMs) setClock({ offsetMs: runtimeMs, startedAt: null });
      else timer = setTimeout(tick, getNextTickDelay(tickPositionMs));
    };
    let timer = setTimeout(tick, getNextTickDelay(clock.offsetMs));
    return () => clearTimeout(timer);
  }, [clock, runtimeMs]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "active") setClock(pauseClock);
    });
    return () => subscription.remove();
  }, []);

  function restartClock(offsetMs: number, shouldPlay: boolean) {
    setPositionMs(offsetMs);
    setClock({ offsetMs, startedAt: shouldPlay ? performance.now() : null });
  }

  return {
    positionMs: Math.min(positionMs, runtimeMs),
    isPlaying,
    hasEnded,
    togglePlayback: () =>
      isPlaying ? setClock(pauseClock) : restartClock(hasEnded ? 0 : clock.offsetMs, true),
    seek: (targetMs) => restartClock(Math.min(Math.max(targetMs, 0), runtimeMs), isPlaying),
  };
}
