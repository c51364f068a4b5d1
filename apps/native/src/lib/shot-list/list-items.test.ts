import { buildListItems, getItemKey, reuseItems } from "./list-items";

const createShot = (id, sceneId = null, dialogue = "") => ({ id, sceneId, dialogue });

describe("buildListItems", () => {
  test("adds a header wherever the scene changes, so scenes can be intercut", () => {
    const shots = [
      createShot("a", "pier"),
      createShot("b", "pier"),
      createShot("c"),
      createShot("d", "pier"),
    ];

    expect(buildListItems(shots, true).map(getItemKey)).toEqual([
      "sceneHeader:a",
      "a",
      "b",
      "sceneHeader:c",
      "c",
      "sceneHeader:d",
      "d",
    ]);
  });

  test("adds no header when no shot has a scene", () => {
    expect(buildListItems([createShot("a"), createShot("b")], true).map(getItemKey)).toEqual([
      "a",
      "b",
    ]);
  });
});

describe("reuseItems", () => {
  const items = buildListItems([createShot("a", null, "Hello")], true);

  test("keeps the array when an edit changes no height", () => {
    expect(reuseItems(items, buildListItems([createShot("a", null, "Goodbye")], true))).toBe(items);
  });

  test("keeps the earlier items when a shot is appended", () => {
    const nextItems = reuseItems(
      items,
      buildListItems([createShot("a", null, "Hello"), createShot("b")], true),
    );

    expect(nextItems).toHaveLength(2);
    expect(nextItems[0]).toBe(items[0]);
  });

  test("replaces an item whose dialogue was removed", () => {
    expect(reuseItems(items, buildListItems([createShot("a")], true))[0].hasDialogue).toBe(false);
  });
});
