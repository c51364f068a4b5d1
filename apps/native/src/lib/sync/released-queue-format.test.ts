import { deviceStorage } from "@/lib/storage";

import { rejectionSchema } from "./mutation";
import { MutationQueue } from "./mutation-queue";
import { StoredQueue } from "./stored-queue";

// Devices hold records like these. A format change must migrate them, and never edit this list.
const VERSION_1_OPERATIONS = [
  { kind: "create", values: { content: "Door opens" }, afterId: null },
  { kind: "update", values: { dialogue: "走吧" } },
  { kind: "move", afterId: "other-shot", sceneId: null },
  { kind: "takes", delta: 1 },
  { kind: "delete" },
  { kind: "restore" },
  { kind: "numbers", action: "lock" },
];

test("a version 1 queue opens with every mutation, in order", () => {
  const mutations = VERSION_1_OPERATIONS.map((operation, index) => ({
    ...operation,
    table: "shots",
    rowId: "shot",
    id: `mutation-${index}`,
    projectId: "project",
    sequence: index + 1,
    editedAt: 1_800_000_000_000,
  }));
  for (const mutation of mutations) {
    deviceStorage.set(`queue.v1.mutations.project.${mutation.id}`, JSON.stringify(mutation));
  }

  const queue = new MutationQueue(
    deviceStorage,
    "project",
    new StoredQueue(deviceStorage, "rejections", rejectionSchema),
  );

  expect(queue.items).toEqual(mutations);
});
