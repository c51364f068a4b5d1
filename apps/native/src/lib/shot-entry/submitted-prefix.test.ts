import { createSubmittedPrefix, removeSubmittedPrefix } from "./submitted-prefix";

/** Returns the text after each native change that follows the submit of `submittedText` at time 0. */
function replayChanges(submittedText, nativeTexts, now = 10) {
  let prefix = createSubmittedPrefix(submittedText, 0);
  return nativeTexts.map((nativeText) => {
    const result = removeSubmittedPrefix(nativeText, prefix, now);
    prefix = result.prefix;
    return result.text;
  });
}

test("keeps only the keys that were typed before the input was cleared", () => {
  expect(replayChanges("Door", ["DoorS", "DoorSh", "She"])).toEqual(["S", "Sh", "She"]);
});

test("keeps a shot that begins like the previous one", () => {
  expect(replayChanges("No", ["N", "No", "Now"])).toEqual(["N", "No", "Now"]);
});

test("keeps a repeated letter once the input holds the stripped text", () => {
  expect(replayChanges("a", ["aa", "aa"])).toEqual(["a", "aa"]);
});

test("keeps pasted text that extends the previous shot", () => {
  expect(replayChanges("Door", ["Door opens"])).toEqual(["Door opens"]);
});

test("keeps text that arrives long after the submit", () => {
  expect(replayChanges("门", ["门开"], 5000)).toEqual(["门开"]);
});
