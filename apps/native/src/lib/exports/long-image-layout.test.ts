import { getOutputSize, MAX_PART_HEIGHT_PX, splitIntoParts } from "./long-image-layout";

const createShots = (count, values = {}) =>
  Array.from({ length: count }, (_, index) => ({
    id: index,
    content: "Door opens",
    dialogue: "",
    scene: null,
    ...values,
  }));

test("the parts hold every shot once, in order", () => {
  const shots = createShots(80);

  expect(splitIntoParts(shots, "9:16").flat()).toEqual(shots);
});

test("portrait frames need more parts than landscape ones", () => {
  expect(splitIntoParts(createShots(80), "9:16")).toHaveLength(10);
  expect(splitIntoParts(createShots(80), "16:9")).toHaveLength(5);
});

test("a shot with very long dialogue gets its own part", () => {
  expect(splitIntoParts(createShots(3, { dialogue: "渡".repeat(1000) }), "16:9")).toHaveLength(3);
});

test("Latin text takes less height than as many Chinese characters", () => {
  expect(splitIntoParts(createShots(15, { dialogue: "a".repeat(30) }), "16:9")).toHaveLength(1);
  expect(splitIntoParts(createShots(15, { dialogue: "渡".repeat(30) }), "16:9")).toHaveLength(2);
});

test("an oversized part is scaled down to the height limit", () => {
  expect(getOutputSize(4000)).toEqual({ width: 400, height: MAX_PART_HEIGHT_PX });
});
