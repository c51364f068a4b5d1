import { act, renderHook } from "@testing-library/react-native";

import { useDraftField } from "@/hooks/use-draft-field";

beforeEach(() => jest.useFakeTimers());

async function renderField(onCommit = jest.fn()) {
  const hook = await renderHook(({ value }) => useDraftField({ value, onCommit }), {
    initialProps: { value: "Stored" },
  });
  return {
    ...hook,
    onCommit,
    typeText: (text) => act(() => hook.result.current.onChangeText(text)),
    blurField: () => act(() => hook.result.current.onBlur()),
  };
}

test("an incoming change does not overwrite the typed text, even after a commit", async () => {
  const { result, rerender, typeText } = await renderField();
  await typeText("Typed");
  await act(() => jest.advanceTimersByTime(1000));

  await rerender({ value: "Incoming" });

  expect(result.current.value).toBe("Typed");
});

test("the field follows the synced value again after blur", async () => {
  const { result, rerender, typeText, blurField } = await renderField();
  await typeText("Typed");
  await blurField();

  await rerender({ value: "Incoming" });

  expect(result.current.value).toBe("Incoming");
});

test("blur without typing commits nothing", async () => {
  const { onCommit, blurField } = await renderField();

  await blurField();

  expect(onCommit).not.toHaveBeenCalled();
});

test("text is committed once, after a pause", async () => {
  const { onCommit, typeText, blurField } = await renderField();
  await typeText("Ty");
  await typeText("Typed");

  await act(() => jest.advanceTimersByTime(1000));
  expect(onCommit.mock.calls).toEqual([["Typed"]]);
  await blurField();
  expect(onCommit).toHaveBeenCalledTimes(1);
});

test("text is committed on unmount", async () => {
  const { onCommit, typeText, unmount } = await renderField();
  await typeText("Typed");

  await unmount();

  expect(onCommit).toHaveBeenCalledWith("Typed");
});

test("text that fails to commit stays in the field", async () => {
  const { result, typeText, blurField } = await renderField(() => false);
  await typeText("Typed");

  await blurField();

  expect(result.current.value).toBe("Typed");
});
