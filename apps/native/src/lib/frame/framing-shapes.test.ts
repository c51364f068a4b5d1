import { parseAspectRatio } from "./aspect-ratio";
import { getFramingShapes } from "./framing-shapes";

test.each([
  ["CU", 0.64, 0.1],
  ["MS", 0.27, 0.12],
  ["ELS", 0.055, 0.42],
])("the head in a 16:9 %s has height %d and top offset %d", (shotSize, height, top) => {
  const [head] = getFramingShapes(shotSize, 16 / 9).subject;

  expect(head).toMatchObject({ height, top });
});

test.each(["ECU", "CU", "INSERT"])("the %s subject is narrower than a 9:16 frame", (shotSize) => {
  const frameWidth = parseAspectRatio("9:16");

  const [subject] = getFramingShapes(shotSize, frameWidth).subject;

  expect(subject.width).toBeLessThan(frameWidth);
});

test("a long shot contains the whole figure", () => {
  const { subject } = getFramingShapes("LS", 16 / 9);

  expect(Math.max(...subject.map((shape) => shape.top + shape.height))).toBeLessThan(1);
});
