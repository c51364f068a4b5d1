export default {
  markAllRead: "Mark all read",
  sections: { unread: "New", read: "Earlier" },
  unread: "Unread",
  source: {
    shot: "Shot {{number}}",
    deletedShot: "Deleted shot",
    project: "Comments",
  },
  empty: {
    title: "No mentions yet",
    message: "When someone on your crew types @ and your name in a comment, it shows up here.",
  },
  push: {
    section: "Notifications",
    label: "Mentions",
    enable: "Turn on",
    otherAccount: "That notification is for another account.",
    title: {
      undetermined: "Know when the crew needs you",
      denied: "Notifications are off",
    },
    message: {
      undetermined: "Get a notification when someone mentions you.",
      granted: "You get a notification when someone mentions you.",
      denied:
        "Mentions still arrive in your Inbox. To be alerted, allow notifications in Settings.",
      unavailable:
        "Push notifications aren’t available in this version. Mentions arrive in your Inbox.",
    },
    state: { undetermined: "Off", granted: "On", denied: "Off", unavailable: "Inbox only" },
  },
};
