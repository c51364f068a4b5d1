import { z } from "zod";

import { MAX_DISPLAY_NAME_LENGTH } from "@/lib/account/fields";
import { parseJson } from "@/utils/parse-json";

const HAN_PATTERN = /^[\u3400-\u9fff]+$/;

const appleUserSchema = z.object({
  name: z.object({ firstName: z.string().default(""), lastName: z.string().default("") }),
});

/**
 * Returns the name in the `user` field, which Apple sends with the first authorization only.
 * Without a usable name it returns "", and the app asks for one.
 */
export function parseAppleName(userJson: string | undefined): string {
  const name = parseJson(userJson, appleUserSchema)?.name;
  if (!name) return "";

  const familyFirstName = name.lastName + name.firstName;
  const displayName = HAN_PATTERN.test(familyFirstName)
    ? familyFirstName
    : `${name.firstName} ${name.lastName}`.trim();
  return displayName.length <= MAX_DISPLAY_NAME_LENGTH ? displayName : "";
}
