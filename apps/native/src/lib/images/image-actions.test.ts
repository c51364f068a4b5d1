import { Paths } from "expo-file-system";

import { getFileUri } from "@/lib/images/file-store";
import { getImageDataUri } from "@/lib/images/image-cache";
import { getImagePath } from "@/lib/images/image-path";
import { ImagePrefetcher } from "@/lib/images/image-prefetcher";

import { getToastTitles } from "../../../test/get-toast-titles";
import { flushRequests, openProject } from "../../../test/open-project";
import { HttpError } from "../../../test/server/http-error";
import { TestServer } from "../../../test/server/test-server";

const PHOTO = { uri: "file:///photo-3000x4000.jpg" };
const UPLOAD_ROUTE = "/projects/:projectId/shots/:id/images";

async function openShot() {
  const server = new TestServer();
  const project = server.addProject({ role: "editor", shots: [{ id: "a" }] });
  const data = await openProject(server, project.id);
  const getImages = () => data.actions.getSnapshot().images;
  const getStoredUri = (imageId) =>
    getFileUri(getImagePath(server.user.id, { projectId: project.id, imageId, size: "full" }));
  return { server, project, getImages, getStoredUri, ...data };
}

describe("uploads", () => {
  test("an image added offline is pending, resized and outside the system cache", async () => {
    const { server, actions, getImages, getStoredUri } = await openShot();
    server.isOnline = false;

    await actions.addImages("a", [PHOTO]);

    expect(getImages()).toMatchObject([{ uploadState: "pending", width: 1200, height: 1600 }]);
    expect(await getStoredUri(getImages()[0].id)).toContain(Paths.document.uri);
  });

  test("a small image is not enlarged", async () => {
    const { server, actions, getImages } = await openShot();
    server.isOnline = false;

    await actions.addImages("a", [{ uri: "file:///photo-800x600.jpg" }]);

    expect(getImages()).toMatchObject([{ width: 800, height: 600 }]);
  });

  test("a pending image uploads after a restart", async () => {
    const { server, project, actions } = await openShot();
    server.isOnline = false;
    await actions.addImages("a", [PHOTO]);
    await flushRequests();
    server.isOnline = true;

    const restarted = await openProject(server, project.id);

    expect(restarted.actions.getSnapshot().images).toMatchObject([{ uploadState: "uploaded" }]);
    expect(restarted.account.uploads.items).toEqual([]);
  });

  test("an upload waits until its shot is confirmed", async () => {
    const { server, actions } = await openShot();
    server.addRoute("POST", "/projects/:projectId/shots", () => new Promise(() => {}));

    await actions.addImages(actions.createShot({}), [PHOTO]);
    await flushRequests();

    expect(server.requests.filter(({ path }) => path.endsWith("/images"))).toEqual([]);
  });

  test("a stalled upload does not block an edit", async () => {
    const { server, project, actions } = await openShot();
    server.addRoute("POST", UPLOAD_ROUTE, () => new Promise(() => {}));
    await actions.addImages("a", [PHOTO]);
    await flushRequests();

    actions.addTakes("a", 1);
    await flushRequests();

    expect(project.getRows("shots")[0].takes).toBe(1);
  });

  test("a refused upload is marked as failed", async () => {
    const { server, actions, getImages } = await openShot();
    server.addRoute("POST", UPLOAD_ROUTE, () => {
      throw new HttpError(409, "image_limit_reached");
    });

    await actions.addImages("a", [PHOTO]);
    await flushRequests();

    expect(getImages()).toMatchObject([{ uploadState: "failed" }]);
  });

  test("a removed pending image is never uploaded and leaves no rejection", async () => {
    const { server, project, account, actions, getImages } = await openShot();
    server.isOnline = false;
    await actions.addImages("a", [PHOTO]);
    await flushRequests();

    actions.removeImage(getImages()[0].id);
    server.isOnline = true;
    await account.refresh();

    expect(project.tables.images.getAll()).toEqual([]);
    expect(account.engine.rejections.items).toEqual([]);
  });

  test("an unreadable image is reported and the others are added", async () => {
    const { actions, getImages } = await openShot();

    await actions.addImages("a", [{ uri: "file:///corrupt.jpg" }, PHOTO]);

    expect(getToastTitles()).toEqual(["This image couldn’t be read."]);
    expect(getImages()).toHaveLength(1);
  });

  test("a seventh image is refused with the limit", async () => {
    const { actions, getImages } = await openShot();

    await actions.addImages("a", Array(7).fill(PHOTO));

    expect(getToastTitles()).toEqual(["A shot holds up to 6 images."]);
    expect(getImages()).toHaveLength(6);
  });
});

describe("cache", () => {
  async function prefetchImage() {
    const data = await openShot();
    const imageId = data.project.addRow("images", { shotId: "a" });
    const prefetcher = new ImagePrefetcher(data.project.id);
    prefetcher.setImages(data.project.tables.images.getAll());
    await flushRequests();
    return { ...data, prefetcher, imageId };
  }

  test("a prefetched image is readable offline", async () => {
    const { server, project, imageId } = await prefetchImage();
    server.isOnline = false;

    const dataUri = await getImageDataUri({ projectId: project.id, imageId, size: "full" });

    expect(dataUri).toBe(`data:image/jpeg;base64,${btoa(`${imageId}-full`)}`);
  });

  test("a deleted image's file is deleted", async () => {
    const { project, prefetcher, imageId, getStoredUri } = await prefetchImage();

    project.deleteRow("images", imageId);
    prefetcher.setImages(project.tables.images.getAll());

    expect(await getStoredUri(imageId)).toBeNull();
  });

  test("removal from the project deletes its images", async () => {
    const { server, project, actions, imageId, getStoredUri } = await prefetchImage();

    project.setRole(server.user, null);
    await actions.refresh();
    await flushRequests();

    expect(await getStoredUri(imageId)).toBeNull();
  });
});
