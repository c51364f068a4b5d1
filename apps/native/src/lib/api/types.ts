import type { components } from "@/lib/api/schema";

export type Schemas = components["schemas"];

export type AspectRatio = Schemas["AspectRatio"];
export type BatchResult = Schemas["BatchResult"];
export type CallSheet = Schemas["CallSheet"];
export type ChangeSet = Schemas["ChangeSet"];
export type Comment = Schemas["Comment"];
export type CrewCall = Schemas["CrewCall"];
export type Membership = Schemas["Membership"];
export type MentionRange = Schemas["MentionRange"];
export type Movement = Schemas["Movement"];
export type Project = Schemas["Project"];
export type ProjectSummary = Schemas["ProjectSummary"];
export type ReferenceImage = Schemas["ReferenceImage"];
export type Role = Schemas["Role"];
export type Scene = Schemas["Scene"];
export type ShootDay = Schemas["ShootDay"];
export type Shot = Schemas["Shot"];
export type ShotSize = Schemas["ShotSize"];
export type ShotStatus = Schemas["ShotStatus"];
export type TimeOfDay = Schemas["TimeOfDay"];
export type User = Schemas["User"];
