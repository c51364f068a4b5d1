import { parse } from "papaparse";

import { DEFAULT_SHOT_VALUES } from "@/lib/shots/fields";

import { renderShotCsv } from "./csv";

const createShot = (values) => ({
  ...DEFAULT_SHOT_VALUES,
  number: "01",
  status: "ready",
  takes: 0,
  scene: null,
  ...values,
});
const getRow = (values, language = "en") =>
  parse(renderShotCsv([createShot(values)], language), { header: true }).data[0];

test("the file starts with a byte order mark", () => {
  expect(renderShotCsv([], "en")[0]).toBe("\uFEFF");
});

test.each(["=1+1", "+1", "-1", "@home", "\t=1", "=1\n2", "'=1"])("%j is escaped", (content) => {
  expect(getRow({ content })["Frame content"]).toBe(`'${content}`);
});

test("a semicolon is quoted, so that it cannot start a formula cell", () => {
  expect(renderShotCsv([createShot({ content: "a;=1+1" })], "en")).toContain('"a;=1+1"');
});

test("headers and values follow the language, and users' text does not", () => {
  expect(getRow({ content: "他說：「走吧」𠮷 👨‍👩‍👧", status: "dropped" }, "zh-Hans")).toMatchObject({
    画面内容: "他說：「走吧」𠮷 👨‍👩‍👧",
    景别: "中景",
    状态: "弃用",
  });
});
