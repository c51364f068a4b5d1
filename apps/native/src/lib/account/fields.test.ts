import { displayNameSchema, emailSchema, parseSignInCode } from "@/lib/account/fields";

test.each([
  ["123", "123"],
  ["123 456", "123456"],
  ["１２３４５６", "123456"],
  ["1234567", "123456"],
  ["Valid for 10 minutes: 654321.", "654321"],
])("the input %s gives the code %s", (text, expected) => {
  expect(parseSignInCode(text)).toBe(expected);
});

test("an e-mail address is trimmed and converted from full-width characters", () => {
  expect(emailSchema.parse(" lena＠example.com ")).toBe("lena@example.com");
});

test("a blank display name is invalid", () => {
  expect(displayNameSchema.safeParse("   ").success).toBe(false);
});
