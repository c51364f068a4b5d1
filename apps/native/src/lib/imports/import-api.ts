import { api, ApiError, unwrapResponse } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import type importStrings from "@/locales/en/imports";

const MAX_FILE_BYTES = 5 * 1024 * 1024;

export type ImportField = Schemas["ImportField"];
export type ImportWarning = Schemas["ImportWarning"];
export type ImportShot = Required<Schemas["ImportShot"]>;
export type ImportPreview = Omit<Schemas["ImportPreview"], "shots"> & { shots: ImportShot[] };
export type ImportSource = { text: string } | { file: Blob };

/** `mapping` has the field of each column. When it is empty, the server detects them. */
export async function fetchImportPreview(
  projectId: string,
  source: ImportSource,
  mapping: ImportField[],
): Promise<ImportPreview> {
  const form = new FormData();
  if ("text" in source) {
    form.append("text", source.text);
  } else if (source.file.size > MAX_FILE_BYTES) {
    // The server would refuse it too, but only after the upload.
    throw new ApiError({
      status: 413,
      code: "body_too_large",
      detail: `file.size exceeds ${MAX_FILE_BYTES}.`,
    });
  } else {
    form.append("file", source.file);
  }
  for (const field of mapping) form.append("mapping", field);

  const request = api.POST("/projects/{projectId}/imports/preview", {
    params: { path: { projectId } },
    body: {},
    bodySerializer: () => form,
  });
  return (await unwrapResponse(request)) as ImportPreview;
}

/** Repeating this with the same `body.id` adds nothing more. */
export async function confirmImport(
  projectId: string,
  body: Schemas["ImportRequest"],
): Promise<void> {
  const params = { path: { projectId }, header: { "Idempotency-Key": body.id } };
  await unwrapResponse(api.POST("/projects/{projectId}/imports", { params, body }));
}

export async function undoImport(projectId: string, id: string): Promise<void> {
  await unwrapResponse(
    api.DELETE("/projects/{projectId}/imports/{id}", { params: { path: { projectId, id } } }),
  );
}

type ImportErrorKey = keyof (typeof importStrings)["error"];

const ERROR_KEYS_BY_CODE: Record<string, ImportErrorKey> = {
  body_too_large: "tooLarge",
  import_empty: "empty",
  import_number_conflict: "numberConflict",
  import_too_many_columns: "tooManyColumns",
  import_too_many_rows: "tooManyRows",
  import_unclosed_quote: "unclosedQuote",
  import_unreadable: "unreadable",
};

/** Returns undefined unless `error` is specific to importing. */
export function getImportErrorKey(error: unknown): ImportErrorKey | undefined {
  return error instanceof ApiError ? ERROR_KEYS_BY_CODE[error.code] : undefined;
}
