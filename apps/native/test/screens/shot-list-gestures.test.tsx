import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { advanceTime, renderApp, TestServer } from "../render-app";

const ROW_HEIGHT = 58;

async function openShotList({ role = "editor", contents = ["Harbour", "Pier", "Ticket"] } = {}) {
  await act(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }));
  const server = new TestServer();
  const project = server.addProject({ role, shots: contents.map((content) => ({ content })) });
  await renderApp({ server, route: `/projects/${project.id}/shot-list` });
  return () => project.getRows("shots").map(({ content }) => content);
}

const getRowCenter = (index) => (index + 0.5) * ROW_HEIGHT;

async function pan(testId, { y, endY = y, translationX = 0, endState = State.END }) {
  await act(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN, y },
      { state: State.ACTIVE, y },
      { state: State.ACTIVE, y: endY, translationX },
      { state: endState, y: endY, translationX },
    ]),
  );
  await advanceTime(500);
}

test("a dragged row moves its shot", async () => {
  const getContents = await openShotList();

  await pan("shot-drag", { y: getRowCenter(0), endY: getRowCenter(2) });

  expect(getContents()).toEqual(["Pier", "Ticket", "Harbour"]);
});

test("a canceled drag moves nothing", async () => {
  const getContents = await openShotList();

  await pan("shot-drag", { y: getRowCenter(0), endY: getRowCenter(2), endState: State.CANCELLED });

  expect(getContents()).toEqual(["Harbour", "Pier", "Ticket"]);
});

test("a drag that starts below the last row moves nothing", async () => {
  const getContents = await openShotList();

  await pan("shot-drag", { y: getRowCenter(5), endY: getRowCenter(0) });

  expect(getContents()).toEqual(["Harbour", "Pier", "Ticket"]);
});

test("a row released where it was lifted is selected", async () => {
  await openShotList();

  await pan("shot-drag", { y: getRowCenter(1) });

  expect(screen.getByRole("button", { name: "Duplicate" })).toBeOnTheScreen();
});

test("a long swipe deletes the shot", async () => {
  const getContents = await openShotList();

  await pan("shot-swipe", { y: getRowCenter(1), translationX: -150 });

  expect(getContents()).toEqual(["Harbour", "Ticket"]);
});

test("a short swipe keeps the shot", async () => {
  const getContents = await openShotList();

  await pan("shot-swipe", { y: getRowCenter(1), translationX: -40 });

  expect(getContents()).toEqual(["Harbour", "Pier", "Ticket"]);
});

test("a viewer's drag moves nothing", async () => {
  await openShotList({ role: "viewer" });

  await pan("shot-drag", { y: getRowCenter(0), endY: getRowCenter(2) });

  expect(screen.getAllByTestId("shot-row")[0]).toHaveTextContent(/Harbour/);
});

test("scrolling mounts the rows near the viewport and unmounts the others", async () => {
  await openShotList({ contents: Array.from({ length: 100 }, (_, index) => `Frame ${index}`) });
  const list = screen.getByTestId("shot-list");

  await fireEvent.scroll(list, { nativeEvent: { contentOffset: { y: 60 * ROW_HEIGHT } } });

  expect(within(list).getByText("Frame 60")).toBeOnTheScreen();
  expect(within(list).queryByText("Frame 0")).toBeNull();
});
