import type { Project, Scene, Shot } from "@/lib/api/types";
import type { ShotImage } from "@/lib/sync/project-atoms";
import type { ProjectSnapshot } from "@/lib/sync/project-snapshot";

export type ExportFormat = "pdf" | "image" | "csv";

/** `sceneId` is null for the shots without a scene. */
export type ExportScope = { kind: "all" } | { kind: "scene"; sceneId: string | null };

export type ExportShot = ProjectSnapshot["shots"][number] & {
  scene: Scene | null;
  /** The shot's first image. */
  image: ShotImage | null;
};

export type ExportData = { project: Project; shots: ExportShot[] };

/** Consecutive shots of one scene. An intercut scene has several runs. */
export type SceneRun = { scene: Scene | null; shots: ExportShot[] };

export function isInScope(shot: Pick<Shot, "sceneId">, scope: ExportScope): boolean {
  return scope.kind === "all" || shot.sceneId === scope.sceneId;
}

export function selectExportData(snapshot: ProjectSnapshot, scope: ExportScope): ExportData {
  const scenesById = new Map<string | null, Scene>(
    snapshot.scenes.map((scene) => [scene.id, scene]),
  );
  const imagesByShotId = new Map<string, ShotImage>();
  for (const image of snapshot.images) {
    if (!imagesByShotId.has(image.shotId)) imagesByShotId.set(image.shotId, image);
  }
  const shots = snapshot.shots
    .filter((shot) => isInScope(shot, scope))
    .map((shot) => ({
      ...shot,
      scene: scenesById.get(shot.sceneId) ?? null,
      image: imagesByShotId.get(shot.id) ?? null,
    }));
  return { project: snapshot.project, shots };
}

export function groupSceneRuns(shots: readonly ExportShot[]): SceneRun[] {
  const runs: SceneRun[] = [];
  for (const shot of shots) {
    const lastRun = runs.at(-1);
    if (lastRun?.scene === shot.scene) lastRun.shots.push(shot);
    else runs.push({ scene: shot.scene, shots: [shot] });
  }
  return runs;
}
