import { createSafeFileName } from "@/lib/documents/file-name";

test.each([
  ["Night Ferry – Call sheet", "Night Ferry – Call sheet.pdf"],
  ["夜戏 通告单", "夜戏 通告单.pdf"],
  ["../../Act 1/2: 100% #final?", "Act 1 2 100 final.pdf"],
  ["[Draft] Night Ferry", "Draft Night Ferry.pdf"],
  ["First\nPour", "First Pour.pdf"],
  [" ... ", "Takeboard.pdf"],
])("turns %j into %j", (stem, expected) => {
  expect(createSafeFileName(stem, "pdf")).toBe(expected);
});

test("shortens a long stem without splitting a surrogate pair", () => {
  expect(createSafeFileName("🎬".repeat(80), "csv")).toBe(`${"🎬".repeat(60)}.csv`);
});
