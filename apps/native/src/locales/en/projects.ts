export default {
  newProject: "New project",
  noShots: "No shots yet",
  loading: "Loading projects",
  loadFailed: "Couldn’t load your projects",
  empty: {
    title: "Create your first project",
    message: "Type a shot, press Enter, type the next.\nYour storyboard builds as you go.",
    footnote: "Joining a crew? Open your invite link.",
  },
  offline: {
    title: "You’re offline",
    message: "Your projects will appear as soon as you’re connected.",
  },
  title: {
    label: "Title",
    placeholder: "Night Ferry",
    required: "Give the project a title.",
    saved: "Title saved",
  },
  aspectRatio: {
    label: "Aspect ratio",
    hint: "Shapes every frame. You can change it later.",
    widescreen: "Widescreen",
    vertical: "Vertical",
    square: "Square",
    classic: "Classic",
    portrait: "Portrait",
    scope: "Scope",
  },
  create: {
    action: "Create project",
    offline: "Connect to the internet to create a project.",
  },
  settings: {
    readOnly: "Only the owner and editors can change these settings.",
  },
  delete: {
    action: "Delete project",
    message: "This deletes its shots, images, comments and call sheets for the whole crew.",
    label: "Type the title to confirm",
    offline: "Connect to the internet to delete this project.",
    done: "Project deleted",
  },
};
