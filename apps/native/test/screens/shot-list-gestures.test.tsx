import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { advanceTime } from "../render-app";
import { openShotList } from "../shot-list-fixture";

const ROW_HEIGHT = 58;

const getRowCenter = (index) => (index + 0.5) * ROW_HEIGHT;

async function firePan(testId, { y, endY = y, translationX = 0, endState = State.END }) {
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
  const { getContents } = await openShotList();

  await firePan("shot-drag", { y: getRowCenter(0), endY: getRowCenter(2) });

  expect(getContents()).toEqual(["Pier", "Ticket", "Harbour"]);
});

test("a canceled drag moves nothing", async () => {
  const { getContents } = await openShotList();

  await firePan("shot-drag", {
    y: getRowCenter(0),
    endY: getRowCenter(2),
    endState: State.CANCELLED,
  });

  expect(getContents()).toEqual(["Harbour", "Pier", "Ticket"]);
});

test("a drag that starts below the last row moves nothing", async () => {
  const { getContents } = await openShotList();

  await firePan("shot-drag", { y: getRowCenter(5), endY: getRowCenter(0) });

  expect(getContents()).toEqual(["Harbour", "Pier", "Ticket"]);
});

test("a row released where it was lifted is selected", async () => {
  await openShotList();

  await firePan("shot-drag", { y: getRowCenter(1) });

  expect(screen.getByRole("button", { name: "Duplicate" })).toBeOnTheScreen();
});

test("a long swipe deletes the shot", async () => {
  const { getContents } = await openShotList();

  await firePan("shot-swipe", { y: getRowCenter(1), translationX: -150 });

  expect(getContents()).toEqual(["Harbour", "Ticket"]);
});

test("a short swipe keeps the shot", async () => {
  const { getContents } = await openShotList();

  await firePan("shot-swipe", { y: getRowCenter(1), translationX: -40 });

  expect(getContents()).toEqual(["Harbour", "Pier", "Ticket"]);
});

test("a viewer's drag moves nothing", async () => {
  const { server } = await openShotList({ role: "viewer" });

  await firePan("shot-drag", { y: getRowCenter(0), endY: getRowCenter(2) });

  expect(screen.getAllByTestId("shot-row")[0]).toHaveTextContent(/Harbour/);
  // A refused move is rolled back, which would also leave the rows in order.
  expect(server.requests.filter(({ method }) => method !== "GET")).toEqual([]);
});

test("scrolling mounts the rows near the viewport and unmounts the others", async () => {
  await openShotList({ contents: Array.from({ length: 100 }, (_, index) => `Frame ${index}`) });
  const list = screen.getByTestId("shot-list");

  await fireEvent.scroll(list, { nativeEvent: { contentOffset: { y: 60 * ROW_HEIGHT } } });

  expect(within(list).getByText("Frame 60")).toBeOnTheScreen();
  expect(within(list).queryByText("Frame 0")).toBeNull();
});
