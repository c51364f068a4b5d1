import { getProtectedPath } from "@/lib/navigation/protected-path";

test.each([
  ["https://takeboard.test/projects/1/comments?shotId=2", "/projects/1/comments?shotId=2"],
  ["takeboard://projects/1/board", "/projects/1/board"],
  ["takeboard:///inbox", "/inbox"],
])("%s continues to %s", (url, expected) => {
  expect(getProtectedPath(url)).toBe(expected);
});

test.each([
  null,
  "https://takeboard.test/",
  "https://takeboard.test/share/token",
  "https://takeboard.test//other.test/projects/1",
])("%s has no protected path", (url) => {
  expect(getProtectedPath(url)).toBeNull();
});
