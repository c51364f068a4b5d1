import { useTranslation } from "react-i18next";

import type { OnSetRun } from "@/hooks/use-on-set-run";
import { useToday } from "@/hooks/use-today";
import { formatWallClockDate } from "@/lib/format/date";
import { getRunSceneIds, NO_SCENE } from "@/lib/on-set/run";
import { getDayLabel } from "@/lib/plan/day-label";

export interface FilterOption {
  id: string | null;
  label: string;
}

interface RunFilterOptions {
  dayOptions: FilterOption[];
  sceneOptions: FilterOption[];
  /** Names the selected day and scene; empty when the run is unfiltered. */
  summary: string;
}

export function useRunFilterOptions({ schedule, filter }: OnSetRun): RunFilterOptions {
  const { t, i18n } = useTranslation(["onSet", "film", "common"]);
  const scenesById = new Map(schedule.scenes.map((scene) => [scene.id, scene]));
  const today = useToday();

  const dayOptions = schedule.days.map((day, index) => {
    const name = getDayLabel(day, index, i18n.language);
    if (!day.date) return { id: day.id, name, label: name };
    const date =
      day.date === today ? t("common:time.today") : formatWallClockDate(day.date, i18n.language);
    return { id: day.id, name, label: `${name} · ${date}` };
  });

  const hasShotsWithoutScene = schedule.shots.some((shot) => !scenesById.has(shot.sceneId ?? ""));
  const sceneOptions = getRunSceneIds(schedule, filter.dayId)
    .filter((id) => id !== NO_SCENE || (hasShotsWithoutScene && scenesById.size > 0))
    .map((id) => {
      const scene = scenesById.get(id);
      const name = scene ? t("film:sceneTitle", { number: scene.number }) : t("film:noScene");
      return { id, name, label: scene?.name ? `${scene.number} ${scene.name}` : name };
    });

  return {
    dayOptions: [{ id: null, label: t("jump.allDays") }, ...dayOptions],
    sceneOptions: [{ id: null, label: t("jump.allScenes") }, ...sceneOptions],
    summary: [...dayOptions, ...sceneOptions]
      .filter(({ id }) => id === filter.dayId || id === filter.sceneId)
      .map(({ name }) => name)
      .join(" · "),
  };
}
