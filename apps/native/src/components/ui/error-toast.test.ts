import { act, render, screen } from "@testing-library/react-native";
import { createElement } from "react";

import { ERROR_TOAST_TIMEOUT_MS, ErrorToastHost } from "@/components/ui/error-toast";

const { showErrorToast } = jest.requireActual("@/lib/error-toast.ios");
const MESSAGE = "Images can be up to 15 MB and 50 megapixels.";

jest.mock("react-native-safe-area-context", () => ({ useSafeAreaInsets: () => ({ top: 59 }) }));
jest.useFakeTimers();

test("an error stays until the timeout of its last occurrence", async () => {
  await render(createElement(ErrorToastHost));

  await act(() => showErrorToast(MESSAGE));
  await act(() => jest.advanceTimersByTime(ERROR_TOAST_TIMEOUT_MS - 1));
  await act(() => showErrorToast(MESSAGE));
  await act(() => jest.advanceTimersByTime(ERROR_TOAST_TIMEOUT_MS - 1));
  expect(screen.getByRole("alert")).toHaveTextContent(MESSAGE);

  await act(() => jest.advanceTimersByTime(1));
  expect(screen.queryByRole("alert")).toBeNull();
});
