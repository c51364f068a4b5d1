import { z } from "zod";

import { ApiError } from "@/lib/api/api-error";
import { api, unwrapResponse } from "@/lib/api/client";
import type { ChangeSet } from "@/lib/api/types";
import { readFile } from "@/lib/images/file-store";
import { getImagePath } from "@/lib/images/image-path";
import type { Upload } from "@/lib/images/upload-queue";
import type { Transport } from "@/lib/sync/dependencies";
import { createMutationRequest } from "@/lib/sync/mutation-request";

export const projectEventSchema = z.object({
  projectId: z.string(),
  epoch: z.string(),
  updatedAt: z.string(),
});

const batchResultSchema = z.object({ appliedCount: z.int().min(1), changeSet: projectEventSchema });

type RequestOptions = {
  method: string;
  path: string;
  body?: object;
  updatedAfter?: string;
  idempotencyKey?: string;
};

// The queue builds its paths at run time, which the generated path types cannot express.
type UntypedRequest = (
  method: string,
  path: string,
  options: object,
) => Parameters<typeof unwrapResponse>[0];

async function requestChangeSet({
  method,
  path,
  body,
  updatedAfter,
  idempotencyKey,
}: RequestOptions): Promise<ChangeSet> {
  const options = {
    body,
    params: { query: { updatedAfter } },
    headers: { "Idempotency-Key": idempotencyKey },
  };
  const changeSet = await unwrapResponse((api.request as UntypedRequest)(method, path, options));
  // Only a real ChangeSet may acknowledge a mutation.
  projectEventSchema.parse(changeSet);
  return changeSet as ChangeSet;
}

export const httpTransport: Transport = {
  fetchChanges: (projectId, updatedAfter) =>
    requestChangeSet({ method: "GET", path: `/projects/${projectId}/changes`, updatedAfter }),
  sendMutation(mutation, updatedAfter) {
    const { path, ...request } = createMutationRequest(mutation);
    return requestChangeSet({
      ...request,
      path: `/projects/${mutation.projectId}${path}`,
      updatedAfter,
    });
  },
  async sendBatch(mutations, updatedAfter) {
    const result = await unwrapResponse(
      api.POST("/projects/{projectId}/batch", {
        params: { path: { projectId: mutations[0].projectId }, query: { updatedAfter } },
        body: { writes: mutations.map(createMutationRequest) },
      }),
    );
    batchResultSchema.parse(result);
    return result;
  },
};

export async function sendUpload(
  userId: string,
  { id, projectId, shotId }: Upload,
): Promise<ChangeSet> {
  const file = await readFile(getImagePath(userId, { projectId, imageId: id, size: "full" }));
  if (!file)
    throw new ApiError({
      status: 400,
      code: "invalid_image",
      detail: `Upload ${id} has no stored file.`,
    });

  const body = new FormData();
  body.append("id", id);
  body.append("file", file);
  return requestChangeSet({
    method: "POST",
    path: `/projects/${projectId}/shots/${shotId}/images`,
    body,
    idempotencyKey: id,
  });
}
