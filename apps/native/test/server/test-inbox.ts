import { randomUUID } from "node:crypto";

import type { Notification } from "@/lib/notifications/inbox";

import { TestServer } from "./test-server";

/** A server with one shared project, in which `addMention` mentions the signed-in user. */
export function createInboxServer() {
  const server = new TestServer();
  const project = server.addProject({ role: "viewer", shots: [{ content: "Door opens" }] });
  const shotId = project.getRows("shots")[0].id;
  const notifications: Notification[] = [];

  const markRead = (ids?: string[]) => {
    for (const item of notifications) item.isRead ||= ids?.includes(item.id) ?? true;
    server.emit("notification:new");
  };
  server.addRoute("GET", "/notifications", () => ({
    results: notifications,
    nextCursor: null,
    unreadCount: notifications.filter(({ isRead }) => !isRead).length,
  }));
  server.addRoute("POST", "/notifications/read", ({ body }) => markRead(body.ids));
  server.addRoute("PUT", "/me/device-token", () => undefined);

  /** Returns the data of the mention's push. */
  const addMention = (values: Partial<Notification> = {}) => {
    const comment = { shotId, body: "check framing", mentionRanges: [] };
    const ids = { projectId: project.id, shotId, commentId: project.addRow("comments", comment) };
    const id = randomUUID();
    notifications.unshift({
      ...comment,
      ...ids,
      id,
      createdAt: new Date(server.now()).toISOString(),
      isRead: false,
      projectTitle: "Night Ferry",
      authorId: project.ownerId,
      authorName: "Theo Marsh",
      shot: { number: "01", shotSize: "MS", imageId: null },
      ...values,
    });
    server.emit("notification:new");
    return { ...ids, notificationId: id, recipientId: server.user.id };
  };

  return { server, project, shotId, notifications, addMention, markRead };
}
