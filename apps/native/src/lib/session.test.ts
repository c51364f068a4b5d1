import { getFileUri } from "@/lib/images/file-store";
import { getImagePath } from "@/lib/images/image-path";
import { queryClient } from "@/lib/query-client";
import { getSession, signOut, startSession } from "@/lib/session";
import { getAccountStorage, getStorage } from "@/lib/storage";
import { getAccountData } from "@/lib/sync/account-data";
import { projectsQueryOptions } from "@/lib/sync/projects-query";

import { flushRequests, openProject } from "../../test/open-project";
import { TestServer } from "../../test/server/test-server";

async function openShot() {
  const server = new TestServer();
  const project = server.addProject({ role: "editor", shots: [{ id: "a" }] });
  const getCachedRowKeys = () => getStorage(`rows.${server.user.id}.${project.id}`).getAllKeys();
  return { server, project, getCachedRowKeys, ...(await openProject(server, project.id)) };
}

async function expireSessionWithPendingTake({ server, actions }) {
  server.usersByToken.delete(server.user.id);
  actions.addTakes("a", 1);
  await flushRequests();
  expect(getSession()).toBeNull();
}

test("signing out offline deletes the account's queue, rows, queries and images", async () => {
  const { server, project, actions, getCachedRowKeys } = await openShot();
  await queryClient.fetchQuery(projectsQueryOptions);
  server.isOnline = false;
  actions.addTakes("a", 1);
  await actions.addImages("a", [{ uri: "file:///photo.jpg" }]);
  const image = {
    projectId: project.id,
    imageId: actions.getSnapshot().images[0].id,
    size: "full",
  };

  await signOut();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getAccountStorage(server.user.id).getAllKeys()).toEqual([]);
  expect(getCachedRowKeys()).toEqual([]);
  expect(queryClient.getQueryData(projectsQueryOptions.queryKey)).toBeUndefined();
  expect(await getFileUri(getImagePath(server.user.id, image))).toBeNull();
});

test("a response that arrives after the sign-out is not stored", async () => {
  const { server, project, actions, getCachedRowKeys } = await openShot();
  const response = Promise.withResolvers();
  server.addRoute("GET", "/projects/:projectId/changes", () => response.promise);
  void actions.refresh();
  await flushRequests();

  await signOut();
  response.resolve(project.getChangeSet(null));
  await flushRequests();

  expect(getCachedRowKeys()).toEqual([]);
});

test("signing out revokes the token", async () => {
  const { server } = await openShot();

  await signOut();
  await flushRequests();

  expect(server.usersByToken.has(server.user.id)).toBe(false);
});

test("an expired session sends its queue after the next sign-in", async () => {
  const { server, project, actions } = await openShot();
  await expireSessionWithPendingTake({ server, actions });

  server.usersByToken.set(server.user.id, server.user);
  await openProject(server, project.id);

  expect(project.getRows("shots")[0].takes).toBe(1);
});

test("another account never sends an expired account's queue", async () => {
  const { server, project, actions } = await openShot();
  await expireSessionWithPendingTake({ server, actions });
  const owner = server.usersByToken.get(project.ownerId);

  startSession({ token: owner.id, user: owner });
  await getAccountData().refresh();

  expect(project.getRows("shots")[0].takes).toBe(0);
});

test("a cached project that leaves the project list is cleared without being opened", async () => {
  const { server, project, getCachedRowKeys } = await openShot();
  project.setRole(server.user, null);
  await openProject(server, server.addProject().id);

  await queryClient.fetchQuery(projectsQueryOptions);
  await flushRequests();

  expect(getCachedRowKeys()).toEqual([]);
});

test("the project list is restored after a restart", async () => {
  const { server, project } = await openShot();
  await queryClient.fetchQuery(projectsQueryOptions);
  await jest.advanceTimersByTimeAsync(5000);
  server.isOnline = false;

  await openProject(server, project.id);

  expect(queryClient.getQueryData(projectsQueryOptions.queryKey)).toMatchObject([
    { id: project.id },
  ]);
});
