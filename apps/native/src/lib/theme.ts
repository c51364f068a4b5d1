/** The color tokens of global.css, for icons, SVG and native props that take no class name. */
export const colors = {
  background: "#0B0C10",
  surfaceNavigation: "#101116",
  card: "#15171D",
  surfaceElevated: "#20232B",
  selected: "#30343F",
  border: "#2A2D36",
  input: "#6B707D",
  foreground: "#F4F0E8",
  muted: "#9DA1AC",
  primary: "#FF8A4C",
  primaryTint: "#33211A",
  primarySubtle: "#241914",
  onPrimary: "#1A0C04",
  destructive: "#FF6B81",
  snackbarAction: "#A63C06",
  status: { draft: "#B4B8C2", ready: "#6CB8FF", shot: "#5BD99A", dropped: "#C4A0EE" },
} as const;

/** Family names for native props. Select a face with `fontWeight` and `fontStyle`. */
export const fontFamilies = {
  sans: "DM Sans",
  display: "DM Serif Display",
  mono: "Geist Mono",
} as const;
