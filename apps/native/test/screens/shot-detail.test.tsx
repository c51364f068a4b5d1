import { fireEvent, screen } from "@testing-library/react-native";
import * as ImagePicker from "expo-image-picker";
import { Linking } from "react-native";

import { getAccountStorage } from "@/lib/storage";

import {
  advanceTime,
  HttpError,
  pressAlertButton,
  pressButton,
  renderApp,
  runOnServer,
  selectMenuItem,
  setOnline,
  TestServer,
} from "../render-app";

jest.mock("expo-image-picker", () => ({
  launchCameraAsync: jest.fn(async () => ({ assets: [{ uri: "file:///camera.jpg" }] })),
  launchImageLibraryAsync: jest.fn(async () => ({ assets: [{ uri: "file:///photo.jpg" }] })),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

async function openShot({ role = "editor", imageCount = 0, isLocked = false } = {}) {
  const server = new TestServer();
  const project = server.addProject({ role, shots: [{ content: "Harbour" }, { content: "Pier" }] });
  const shotId = project.getRows("shots")[0].id;
  const imageIds = Array.from({ length: imageCount }, (_, sortIndex) =>
    project.addRow("images", { shotId, sortIndex }),
  );
  if (isLocked)
    project.applyOperation({
      kind: "numbers",
      table: "projects",
      rowId: project.id,
      action: "lock",
    });
  const route = `/projects/${project.id}/shots/${shotId}`;
  const app = await renderApp({ server, route });
  return { ...app, project, route, shotId, imageIds, getShot: () => project.getRows("shots")[0] };
}

async function editField(label, text) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await fireEvent(screen.getByLabelText(label), "blur");
  await advanceTime();
}

describe("fields", () => {
  test.each([
    ["Frame content", "Harbour at dusk", { content: "Harbour at dusk" }],
    ["Dialogue", "Wait!", { dialogue: "Wait!" }],
    ["Notes", "Take 2 is best", { notes: "Take 2 is best" }],
    ["Focal", "８５", { focalLengthMm: 85 }],
    ["Duration", "4,5s", { durationSec: 4.5 }],
  ])("%s saves on blur", async (label, text, expected) => {
    const { getShot } = await openShot();

    await editField(label, text);

    expect(getShot()).toMatchObject(expected);
  });

  test("the size is chosen from a menu", async () => {
    const { getShot } = await openShot();

    await selectMenuItem(/^Size/, "CU · Close-up");

    expect(getShot().shotSize).toBe("CU");
  });

  test("an invalid duration states its range and is not saved", async () => {
    const { getShot } = await openShot();

    await editField("Duration", "700");

    expect(screen.getByText(/Duration is 0.5 to 600 seconds/)).toBeOnTheScreen();
    expect(getShot().durationSec).toBe(3);
  });

  test("over-long text is still there after a restart", async () => {
    const { server, route } = await openShot();
    await editField("Frame content", "x".repeat(501));

    await renderApp({ server, route });

    expect(screen.getByLabelText("Frame content")).toHaveDisplayValue("x".repeat(501));
  });

  test("invalid text stays in its field although the device's storage is full", async () => {
    await openShot();
    const setSpy = jest.spyOn(getAccountStorage(), "set").mockImplementation(() => {
      throw new Error("The disk is full.");
    });

    await editField("Duration", "700");
    setSpy.mockRestore();

    expect(screen.getByLabelText("Duration")).toHaveDisplayValue("700");
  });

  test("stepping to the next shot saves the typed text to the first", async () => {
    const { project } = await openShot();
    await fireEvent.changeText(screen.getByLabelText("Frame content"), "Harbour at dusk");

    await pressButton("Next shot");

    expect(project.getRows("shots")).toMatchObject([
      { content: "Harbour at dusk" },
      { content: "Pier" },
    ]);
    expect(screen.getByLabelText("Frame content")).toHaveDisplayValue("Pier");
  });

  test("a shot that another member deletes says so", async () => {
    const { project, shotId } = await openShot();

    await runOnServer(() => project.deleteRow("shots", shotId));

    expect(screen.getByText("This shot was deleted")).toBeOnTheScreen();
  });

  test("offline, a shot that is not in the cache is not reported as deleted", async () => {
    const { server, project } = await openShot();
    await renderApp({ server, route: `/projects/${project.id}/shots/uncached-shot` });

    await setOnline(false);

    expect(screen.getByText("This shot isn’t on this device")).toBeOnTheScreen();
  });
});

describe("roles", () => {
  test("a status updater cannot edit the content", async () => {
    await openShot({ role: "status" });

    expect(screen.getByLabelText("Frame content")).toHaveProp("editable", false);
    expect(screen.queryByRole("button", { name: "Add image" })).toBeNull();
  });

  test("a status updater counts takes and sets the status", async () => {
    const { getShot } = await openShot({ role: "status" });

    await pressButton("Add a take");
    await pressButton("Add a take");
    await fireEvent.press(screen.getByRole("radio", { name: "Shot" }));
    await advanceTime();

    expect(getShot()).toMatchObject({ takes: 2, status: "shot" });
  });

  test("a viewer has no take or status controls", async () => {
    await openShot({ role: "viewer" });

    expect(screen.getByTestId("take-count")).toHaveTextContent("0");
    expect(screen.queryByRole("button", { name: "Add a take" })).toBeNull();
    expect(screen.queryByRole("radio", { name: "Shot" })).toBeNull();
  });
});

describe("gallery", () => {
  test.each(["Choose photos", "Take photo"])("%s uploads an image", async (origin) => {
    const { project, shotId } = await openShot();

    await selectMenuItem("Add image", origin);

    expect(project.getRows("images")).toMatchObject([{ shotId }]);
  });

  test("the picker is limited to the remaining images", async () => {
    await openShot({ imageCount: 4 });

    await selectMenuItem("Add image", "Choose photos");

    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ selectionLimit: 2 }),
    );
  });

  test("a denied camera explains itself and opens Settings", async () => {
    jest
      .mocked(ImagePicker.requestCameraPermissionsAsync)
      .mockResolvedValueOnce({ granted: false });
    const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
    await openShot();

    await selectMenuItem("Add image", "Take photo");
    await pressAlertButton("Open Settings");

    expect(openSettings).toHaveBeenCalled();
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test("an image added offline waits to upload", async () => {
    await openShot();
    await setOnline(false);

    await selectMenuItem("Add image", "Choose photos");

    expect(
      screen.getByRole("radio", { name: "Image 1 of 1, Waiting to upload" }),
    ).toBeOnTheScreen();
  });

  test("Retry sends a refused upload again", async () => {
    const { server } = await openShot();
    const refuseUpload = jest.fn(() => {
      throw new HttpError(400, "invalid_image");
    });
    server.addRoute("POST", "/projects/:projectId/shots/:shotId/images", refuseUpload);
    await selectMenuItem("Add image", "Choose photos");

    await pressButton("Try again");

    expect(refuseUpload).toHaveBeenCalledTimes(2);
  });

  test("a refused upload states its reason", async () => {
    const { server } = await openShot();
    server.addRoute("POST", "/projects/:projectId/shots/:shotId/images", () => {
      throw new HttpError(400, "image_limit_reached");
    });

    await selectMenuItem("Add image", "Choose photos");

    expect(screen.getByText("Upload failed. A shot holds up to 6 images.")).toBeOnTheScreen();
  });

  test("offline, the full-screen view explains an image that is not cached", async () => {
    const { server, project, shotId } = await openShot();
    server.addRoute("GET", "/projects/:projectId/images/:id/:size", () => {
      throw new HttpError(404, "image_not_found");
    });
    await runOnServer(() => project.addRow("images", { shotId }));
    await setOnline(false);

    await pressButton("View full screen");

    expect(screen.getByText("This image loads when you’re back online")).toBeOnTheScreen();
  });

  test("an image moves later", async () => {
    const { project, imageIds } = await openShot({ imageCount: 2 });

    await selectMenuItem("Image options", "Move later");

    expect(project.getRows("images").map(({ id }) => id)).toEqual([imageIds[1], imageIds[0]]);
  });

  test("an image is removed after a confirmation", async () => {
    const { project } = await openShot({ imageCount: 1 });

    await selectMenuItem("Image options", "Remove image");
    await pressAlertButton("Remove image");

    expect(project.getRows("images")).toEqual([]);
  });

  test("the full-screen view opens on the selected image", async () => {
    await openShot({ imageCount: 3 });
    await fireEvent.press(screen.getByRole("radio", { name: "Image 2 of 3" }));

    await pressButton("View full screen");

    expect(screen.getByText("Image 2 of 3")).toBeOnTheScreen();
  });
});

describe("shot numbers", () => {
  const getNumbers = (project) => project.getRows("shots").map(({ number }) => number);

  test("locking stores each shot's number", async () => {
    const { project } = await openShot();
    await pressButton(/^Shot number/);

    await pressButton("Lock numbers");

    expect(getNumbers(project)).toEqual(["01", "02"]);
  });

  test("a locked number can be edited", async () => {
    const { project } = await openShot({ isLocked: true });

    await editField("Shot number", "7a");

    expect(getNumbers(project)).toEqual(["7A", "02"]);
  });

  test("another shot's number is refused", async () => {
    const { project } = await openShot({ isLocked: true });

    await editField("Shot number", "02");

    expect(screen.getByText("Another shot is already 02")).toBeOnTheScreen();
    expect(getNumbers(project)).toEqual(["01", "02"]);
  });

  test.each([
    ["Renumber", ["01", "02"]],
    ["Unlock numbers", [null, null]],
  ])("%s replaces an edited number after a confirmation", async (action, expected) => {
    const { project } = await openShot({ isLocked: true });
    await editField("Shot number", "7A");
    await pressButton("Shot numbers");

    await pressButton(action);
    await pressAlertButton(action);

    expect(getNumbers(project)).toEqual(expected);
  });
});
