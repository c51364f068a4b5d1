export default {
  "banner": {
    "offline": "Offline – changes will sync",
    "syncing": "Syncing changes…",
    "failed": "Some changes didn’t sync",
    "changeCount_one": "{{count}} change",
    "changeCount_other": "{{count}} changes",
    "hint": "Shows unsynced changes"
  },
  "project": {
    "loading": "Loading project",
    "loadFailed": "Couldn’t open this project",
    "removedTitle": "Project unavailable",
    "removedMessage": "It was deleted, or you are not one of its members.",
    "showProjects": "Show my projects"
  },
  "unsynced": {
    "title": "Unsynced changes",
    "emptyTitle": "Everything is synced",
    "emptyMessage": "Changes you make without signal wait here until the server has them.",
    "failedSection": "Not saved",
    "pendingSection": "Waiting to sync",
    "stillOffline": "Still offline. Your changes are safe.",
    "syncNow": "Sync now",
    "copy": "Copy text",
    "copied": "Copied",
    "dismiss": "Dismiss",
    "retry": "Retry",
    "remove": "Remove",
    "discard": "Discard",
    "discardTitle": "Discard this change?",
    "discardMessage": "It exists only on this device and can’t be recovered."
  },
  "change": {
    "create": "New {{item}}",
    "update": "Edited {{item}}",
    "move": "Moved {{item}}",
    "delete": "Deleted {{item}}",
    "restore": "Restored {{item}}",
    "addTake": "Added a take",
    "removeTake": "Removed a take",
    "lock": "Locked shot numbers",
    "renumber": "Renumbered shots",
    "unlock": "Unlocked shot numbers"
  },
  "item": {
    "projects": "project",
    "memberships": "member",
    "scenes": "scene",
    "shots": "shot",
    "images": "image",
    "comments": "comment",
    "shootDays": "shooting day",
    "callSheets": "call sheet",
    "crewCalls": "crew call"
  }
};
