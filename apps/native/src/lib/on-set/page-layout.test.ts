import { getPageLayout } from "./page-layout";

test("a 16:9 frame spans the width of a regular phone", () => {
  const layout = getPageLayout({ width: 390, height: 690 }, "16:9");

  expect(layout).toMatchObject({ kind: "stacked", frame: { width: 390 }, isCompact: false });
});

test("a small phone shrinks the frame to keep the details visible", () => {
  const layout = getPageLayout({ width: 360, height: 540 }, "4:3");

  expect(layout).toMatchObject({ frame: { height: 164 }, isCompact: true });
});

test("large text shrinks the frame", () => {
  const page = { width: 360, height: 540 };

  expect(getPageLayout(page, "4:3", 1.6).frame.height).toBeLessThan(
    getPageLayout(page, "4:3").frame.height,
  );
});

test("a 9:16 frame sits beside the details", () => {
  const { kind, frame } = getPageLayout({ width: 360, height: 540 }, "9:16");

  expect(kind).toBe("split");
  expect(frame.width / frame.height).toBeCloseTo(9 / 16);
});

test("a landscape window puts the controls beside the frame", () => {
  expect(getPageLayout({ width: 1440, height: 820 }, "16:9").kind).toBe("wide");
});
