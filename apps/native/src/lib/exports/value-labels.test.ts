import { createValueLabels } from "./value-labels";

test.each([
  ["en", "“Wait”"],
  ["zh-Hant", "「Wait」"],
])("quotes dialogue with the marks of %s", (language, expected) => {
  expect(createValueLabels(language).quoteDialogue("Wait")).toBe(expected);
});

test("dialogue that looks like i18next syntax stays text", () => {
  const dialogue = "{{dialogue}} $t(film:noScene) $& <b>";

  expect(createValueLabels("en").quoteDialogue(dialogue)).toBe(`“${dialogue}”`);
});
