import { parseAppleName } from "@/lib/account/apple-name";

test.each([
  [{ firstName: "Lena", lastName: "Okafor" }, "Lena Okafor"],
  [{ firstName: "俊", lastName: "魏" }, "魏俊"],
  [{ firstName: "Lena" }, "Lena"],
  [{ firstName: "L".repeat(41) }, ""],
])("the name %j becomes %j", (name, expected) => {
  expect(parseAppleName(JSON.stringify({ name }))).toBe(expected);
});

test("a later authorization has no name", () => {
  expect(parseAppleName(undefined)).toBe("");
});
