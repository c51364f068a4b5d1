export default {
  title: "Comments",
  projectThread: "Project comments",
  count_one: "{{count}} comment",
  count_other: "{{count}} comments",
  formerMember: "Former member",
  openShot: "Open shot {{number}}",
  preview: { empty: "Add a note for the crew", latest: "{{name}}: {{body}}" },
  empty: {
    title: "No comments yet",
    shot: "Leave a note on this shot. Type @ to notify someone on the crew.",
    project: "Talk about the whole project here. Type @ to notify someone on the crew.",
  },
  composer: {
    label: "Comment",
    placeholder: "Add a comment",
    mention: "Mention a member",
    send: "Send comment",
  },
  picker: { noMembers: "No one else is in this project yet. Invite your crew from Members." },
  state: { sending: "Sending…", queued: "Sends when you’re online" },
  actions: {
    open: "Actions for the comment by {{name}}",
    reply: "Reply",
    copy: "Copy text",
  },
  deleteDialog: { title: "Delete this comment?", message: "It will be removed for everyone." },
  missingComment: {
    deleted: "That comment was deleted.",
    unsynced: "That comment will appear when you’re back online.",
  },
  missingShot: {
    deletedTitle: "This shot was deleted",
    deletedMessage: "Someone removed it from {{project}}, and its comments went with it.",
    unsyncedTitle: "This shot isn’t on this device",
    unsyncedMessage: "It may be new, or it may have been deleted. Go online to find out.",
    action: "Go to Shot List",
  },
};
