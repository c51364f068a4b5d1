import {
  applyRead,
  getInboxRows,
  getNotifications,
  getUnreadCount,
} from "@/lib/notifications/inbox";

const createNotification = (id, hour, isRead = false) => ({
  id,
  isRead,
  createdAt: `2026-05-14T${hour}:00:00.000123Z`,
});
const results = [
  createNotification("newest", 12),
  createNotification("read", 11, true),
  createNotification("oldest", 10),
];
// Three more unread notifications are on a page that is not loaded.
const inbox = { pageParams: [undefined], pages: [{ results, nextCursor: "next", unreadCount: 5 }] };
const getUnreadIds = (data) =>
  getNotifications(data)
    .filter(({ isRead }) => !isRead)
    .map(({ id }) => id);

test("reading by id lowers the count by the unread ones among them", () => {
  const readInbox = applyRead(inbox, { ids: ["newest", "read"] });

  expect(getUnreadIds(readInbox)).toEqual(["oldest"]);
  expect(getUnreadCount(readInbox)).toBe(4);
});

test("reading up to a time also counts the pages that are not loaded", () => {
  const readInbox = applyRead(inbox, { createdUntil: results[2].createdAt });

  expect(getUnreadIds(readInbox)).toEqual(["newest"]);
  expect(getUnreadCount(readInbox)).toBe(1);
});

test("rows list the unread notifications first, each group under its header", () => {
  const rows = getInboxRows(results);

  expect(rows.map((row) => (row.type === "header" ? `# ${row.key}` : row.key))).toEqual([
    "# unread",
    "newest",
    "oldest",
    "# read",
    "read",
  ]);
});

test("an empty group has no header", () => {
  expect(getInboxRows([])).toEqual([]);
  expect(getInboxRows([results[0]]).map(({ key }) => key)).toEqual(["unread", "newest"]);
});
