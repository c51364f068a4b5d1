import { getApiErrorMessage } from "./error-messages";

test.each([
  [409, "shot_number_taken", "Another shot already has this number."],
  [403, "unlisted_code", "This change is not permitted."],
  [503, "unlisted_code", "The server had a problem. Try again shortly."],
])("HTTP %d with the code %s reads %j", (status, code, expectedMessage) => {
  expect(getApiErrorMessage({ status, code })).toBe(expectedMessage);
});
