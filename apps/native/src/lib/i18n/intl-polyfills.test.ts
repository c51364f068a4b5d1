const nodeIntl = Intl;

// Only the part of Intl that Hermes has in full on both platforms.
beforeAll(() => {
  const { Collator, NumberFormat, getCanonicalLocales } = nodeIntl;
  globalThis.Intl = { Collator, NumberFormat, getCanonicalLocales };
  jest.resetModules();
});

afterAll(() => {
  globalThis.Intl = nodeIntl;
});

test.each([
  ["en", "short", "Sat, Mar 14"],
  ["en", "medium", "Mar 14, 2026"],
  ["en", "long", "Saturday, March 14, 2026"],
  ["zh-Hans", "short", "3月14日周六"],
  ["zh-Hans", "medium", "2026年3月14日"],
  ["zh-Hans", "long", "2026年3月14日星期六"],
  ["zh-Hant", "short", "3月14日週六"],
  ["zh-Hant", "medium", "2026年3月14日"],
  ["zh-Hant", "long", "2026年3月14日 星期六"],
])("formats a date in %s in the %s style with the trimmed data", (language, style, expected) => {
  const { formatWallClockDate } = require("@/lib/format/date");

  expect(formatWallClockDate("2026-03-14", language, style)).toBe(expected);
});

test.each([
  ["en", ["1 shot", "2 shots"]],
  ["zh-Hans", ["1 个镜头", "2 个镜头"]],
  ["zh-Hant", ["1 個鏡頭", "2 個鏡頭"]],
])("selects the plural forms of %s", (lng, expected) => {
  const { i18n } = require("@/lib/i18n");

  expect([1, 2].map((count) => i18n.t("film:shotCount", { count, lng }))).toEqual(expected);
});
