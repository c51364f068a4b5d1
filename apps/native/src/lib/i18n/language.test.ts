import { resolveLanguage } from "./language";

function createLocale(languageTag) {
  const { language, script } = new Intl.Locale(languageTag);
  return { languageTag, languageCode: language, languageScriptCode: script ?? null };
}

test.each([
  ["zh-CN", "zh-Hans"],
  ["zh-TW", "zh-Hant"],
  ["zh-HK", "zh-Hant"],
  ["zh-Hans-HK", "zh-Hans"],
  ["zh-Hant-US", "zh-Hant"],
  ["en-GB", "en"],
  ["de-DE", "en"],
])("the system locale %s resolves to %s", (languageTag, expected) => {
  expect(resolveLanguage("system", [createLocale(languageTag)])).toBe(expected);
});

test("an unsupported first locale falls back to the next supported one", () => {
  expect(resolveLanguage("system", ["ja-JP", "zh-TW"].map(createLocale))).toBe("zh-Hant");
});

test("an explicit preference overrides the system locale", () => {
  expect(resolveLanguage("en", [createLocale("zh-CN")])).toBe("en");
});
