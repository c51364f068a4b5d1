import { en } from "@/locales/en";
import { zhHans } from "@/locales/zh-Hans";
import { zhHant } from "@/locales/zh-Hant";

function flattenStrings(value, path = "") {
  if (typeof value === "string") return [[path, value]];
  return Object.entries(value).flatMap(([key, child]) => flattenStrings(child, `${path}/${key}`));
}

/** Chinese has one plural form, `_other`. */
function getStringsByKey(resources) {
  return new Map<string, string>(
    flattenStrings(resources).filter(([key]) => !key.endsWith("_one")),
  );
}

function getPlaceholders(text) {
  return [...new Set(text.match(/{{\w+|<\w+>/g))].sort().join();
}

const englishStrings = getStringsByKey(en);

describe.each([
  ["zh-Hans", getStringsByKey(zhHans)],
  ["zh-Hant", getStringsByKey(zhHant)],
])("%s", (_language, strings) => {
  test("translates every English key", () => {
    expect([...englishStrings.keys()].filter((key) => !strings.get(key))).toEqual([]);
  });

  test("has no key that English lacks", () => {
    expect([...strings.keys()].filter((key) => !englishStrings.has(key))).toEqual([]);
  });

  test("uses the placeholders of the English text", () => {
    const mismatches = [...strings].filter(
      ([key, text]) => getPlaceholders(text) !== getPlaceholders(englishStrings.get(key) ?? text),
    );

    expect(mismatches).toEqual([]);
  });
});
