export default {
  describeShot: "Describe this shot",
  quotedDialogue: "“{{dialogue}}”",
  empty: {
    title: "Your storyboard starts here",
    editorMessage: "Every shot you type in the Shot List becomes a card on the Board.",
    readerMessage: "Cards appear here as soon as your team adds shots.",
    action: "Add shots",
  },
  playback: {
    open: "Play storyboard",
    close: "Close playback",
    play: "Play",
    pause: "Pause",
    replay: "Play again",
    previous: "Previous shot",
    next: "Next shot",
    timeline: "Timeline",
    position: "Shot {{index}} of {{total}}",
    emptyTitle: "Nothing to play",
    emptyMessage: "Add a shot, or restore a dropped one, to play the storyboard.",
  },
};
