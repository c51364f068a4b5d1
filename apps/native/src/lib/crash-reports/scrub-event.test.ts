import { scrubEvent } from "@/lib/crash-reports/scrub-event";

const SHARE_URL = "https://takeboard.test/share/SECRET-token-0123456789";
const BUNDLE_FRAME = { filename: "app:///main.jsbundle", function: "saveShot", lineno: 1 };

const event = {
  type: undefined,
  message: "SECRET",
  transaction: SHARE_URL,
  request: { url: SHARE_URL, headers: { Authorization: "Bearer SECRET" } },
  breadcrumbs: [{ message: "SECRET" }],
  extra: { draft: "SECRET" },
  contexts: { device: { name: "SECRET's iPhone" } },
  user: { id: "user-1", email: "SECRET@example.test", ip_address: "SECRET" },
  exception: {
    values: [
      {
        type: "TypeError",
        value: "Cannot parse SECRET",
        stacktrace: { frames: [BUNDLE_FRAME, { filename: SHARE_URL }] },
      },
    ],
  },
};

test("an event keeps no token or user text", () => {
  expect(JSON.stringify(scrubEvent(event))).not.toContain("SECRET");
});

test("an event keeps the user id, the error type and the stack", () => {
  expect(scrubEvent(event)).toMatchObject({
    user: { id: "user-1" },
    exception: { values: [{ type: "TypeError", stacktrace: { frames: [BUNDLE_FRAME] } }] },
  });
});
