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
  ["en", "Saturday, March 14, 2026"],
  ["zh-Hans", "2026年3月14日星期六"],
  ["zh-Hant", "2026年3月14日 星期六"],
])("formats a date in %s without time zone data", (language, expected) => {
  const { formatWallClockDate } = require("@/lib/format/date");

  expect(formatWallClockDate("2026-03-14", language, "long")).toBe(expected);
});

test.each([
  ["en", ["1 shot", "2 shots"]],
  ["zh-Hans", ["1 个镜头", "2 个镜头"]],
  ["zh-Hant", ["1 個鏡頭", "2 個鏡頭"]],
])("selects the plural forms of %s", (lng, expected) => {
  const { i18n } = require("@/lib/i18n");

  expect([1, 2].map((count) => i18n.t("film:shotCount", { count, lng }))).toEqual(expected);
});
