import { z } from "zod";

import { createTextSchema } from "@/lib/shots/fields";

export const MAX_TITLE_LENGTH = 80;

export const titleSchema = z.string().trim().min(1).pipe(createTextSchema(MAX_TITLE_LENGTH));
