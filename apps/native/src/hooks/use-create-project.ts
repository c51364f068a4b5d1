import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { api, unwrapResponse } from "@/lib/api/client";
import type { Project } from "@/lib/api/types";
import { invalidateProjects } from "@/lib/sync/projects-query";

export type ProjectValues = Pick<Project, "title" | "aspectRatio">;

/** The mutation resolves to the id of the new project. */
export function useCreateProject() {
  // One id for every attempt, so that a retry after a lost response creates no second project.
  const [id] = useState(() => randomUUID());

  return useMutation({
    mutationFn: async (values: ProjectValues) => {
      await unwrapResponse(api.POST("/projects", { body: { id, ...values } }));
      void invalidateProjects();
      return id;
    },
  });
}
