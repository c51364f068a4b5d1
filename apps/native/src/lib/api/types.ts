export type Role = "owner" | "editor" | "status" | "viewer";
export type ShotSize = "ECU" | "CU" | "MCU" | "MS" | "MLS" | "LS" | "ELS" | "INSERT";
export type Movement =
  | "static"
  | "pan"
  | "tilt"
  | "dolly"
  | "truck"
  | "zoom"
  | "handheld"
  | "gimbal"
  | "crane"
  | "other";
export type ShotStatus = "draft" | "ready" | "shot" | "dropped";
export type TimeOfDay = "day" | "night" | "dawn" | "dusk";
export type AspectRatio = "16:9" | "9:16" | "1:1" | "4:3" | "4:5" | "2.39:1";

export type User = {
  id: string;
  email: string;
  displayName: string;
  locale: "system" | "en" | "zh-Hans" | "zh-Hant";
};
export type ProjectSummary = {
  id: string;
  title: string;
  aspectRatio: AspectRatio;
  role: Role;
  updatedAt: string;
  shotCount: number;
  completedShotCount: number;
  durationSec: number;
  coverImageIds: string[];
};

type SyncedRow = { id: string; updatedAt: string; deletedAt: string | null };
type EditableRow = SyncedRow & { fieldEditedAt: Record<string, number> };

export type Project = EditableRow & {
  ownerId: string;
  title: string;
  aspectRatio: AspectRatio;
  numbersLockedAt: string | null;
};
export type Membership = SyncedRow & {
  userId: string;
  role: Role;
  displayName: string;
  email: string;
};
export type Scene = EditableRow & {
  number: string;
  name: string;
  locationNote: string;
  timeOfDay: TimeOfDay;
  shootDayId: string | null;
  sortIndex: number;
};
export type Shot = EditableRow & {
  sceneId: string | null;
  sortIndex: number;
  number: string | null;
  content: string;
  shotSize: ShotSize;
  movement: Movement;
  focalLengthMm: number | null;
  dialogue: string;
  durationSec: number;
  notes: string;
  status: ShotStatus;
  takes: number;
  updatedBy: string | null;
};
export type ReferenceImage = SyncedRow & {
  shotId: string;
  width: number;
  height: number;
  sortIndex: number;
};
export type MentionRange = { userId: string; start: number; end: number };
export type Comment = EditableRow & {
  shotId: string | null;
  authorId: string | null;
  body: string;
  mentions: string[];
  mentionRanges: MentionRange[];
  createdAt: string;
};
export type ShootDay = EditableRow & { date: string | null; label: string; sortIndex: number };
export type CallSheet = EditableRow & {
  shootDayId: string;
  placeName: string;
  lat: number | null;
  lng: number | null;
  timeZone: string;
  generalCall: string;
  weatherSummary: string;
  tempMinC: number | null;
  tempMaxC: number | null;
  isWeatherManual: boolean;
  weatherFetchedAt: string | null;
  weatherKey: string;
  sunrise: string | null;
  sunset: string | null;
  dayType: string | null;
  notes: string;
};
export type CrewCall = EditableRow & {
  callSheetId: string;
  name: string;
  role: string;
  phone: string;
  callTime: string;
  sortIndex: number;
};

export type ChangeSet = {
  projectId: string;
  epoch: string;
  updatedAfter: string | null;
  updatedAt: string;
  serverTime: string;
  projects: Project[];
  memberships: Membership[];
  scenes: Scene[];
  shots: Shot[];
  images: ReferenceImage[];
  comments: Comment[];
  shootDays: ShootDay[];
  callSheets: CallSheet[];
  crewCalls: CrewCall[];
};
