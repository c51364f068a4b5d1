import { getDefaultStore } from "jotai";

import type {
  CallSheet,
  Comment,
  CrewCall,
  Membership,
  Project,
  Scene,
  ShootDay,
  Shot,
} from "@/lib/api/types";
import { getDisplayNumber } from "@/lib/shots/numbering";
import type { ProjectAtoms, ShotImage } from "@/lib/sync/project-atoms";

/** Every visible row, in display order. A shot's `number` is the one that the screens show. */
export type ProjectSnapshot = {
  project: Project;
  memberships: Membership[];
  scenes: Scene[];
  shots: (Shot & { number: string })[];
  images: ShotImage[];
  comments: Comment[];
  shootDays: ShootDay[];
  callSheets: CallSheet[];
  crewCalls: CrewCall[];
};

export function getProjectSnapshot(atoms: ProjectAtoms): ProjectSnapshot {
  const { get } = getDefaultStore();
  const { tables } = atoms;
  const project = get(atoms.project);
  const shotIds = new Set(get(atoms.shotIds));
  return {
    project,
    memberships: get(atoms.members),
    scenes: get(tables.scenes.list),
    shots: get(tables.shots.list).map((shot, index) => ({
      ...shot,
      number: getDisplayNumber(project, shot, index),
    })),
    images: get(atoms.images).filter(({ shotId }) => shotIds.has(shotId)),
    comments: get(tables.comments.list).filter(
      ({ shotId }) => shotId === null || shotIds.has(shotId),
    ),
    shootDays: get(tables.shootDays.list),
    callSheets: get(atoms.callSheets),
    crewCalls: get(tables.crewCalls.list),
  };
}
