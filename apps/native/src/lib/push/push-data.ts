import { z } from "zod";

/** The `data` of a mention push. A comment on the project has no `shotId`. */
export const pushDataSchema = z.object({
  notificationId: z.uuid(),
  recipientId: z.uuid(),
  projectId: z.uuid(),
  shotId: z.uuid().optional(),
  commentId: z.uuid(),
});

export type PushData = z.infer<typeof pushDataSchema>;
