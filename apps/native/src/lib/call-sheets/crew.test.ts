import { getMissingCrew, getPhoneUrl } from "@/lib/call-sheets/crew";

test("people already on the sheet are not offered again", () => {
  const candidates = [{ name: "Lena Okafor" }, { name: "Theo Marsh", role: "Camera", phone: "1" }];

  expect(getMissingCrew(candidates, [{ name: "lena okafor" }])).toEqual([candidates[1]]);
});

test.each([
  ["+44 7700 900-123", "tel:+447700900123"],
  ["(555) 010 0199 ext 4", "tel:5550100199"],
  ["１３８ ００００", "tel:1380000"],
  ["ask Jun", null],
])("the phone number %j dials %j", (phone, expected) => {
  expect(getPhoneUrl(phone)).toBe(expected);
});
