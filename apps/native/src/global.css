@import "tailwindcss";
@import "uniwind";

/* The colors are mirrored in lib/theme.ts, for props that take no class name. */
@theme {
  --font-sans: "DM Sans";
  --font-display: "DM Serif Display";
  --font-mono: "Geist Mono";

  --color-background: #0b0c10;
  --color-surface-navigation: #101116;
  --color-card: #15171d;
  --color-surface-elevated: #20232b;
  --color-selected: #30343f;
  --color-border: #2a2d36;
  --color-input: #6b707d;
  --color-foreground: #f4f0e8;
  --color-muted: #9da1ac;
  --color-primary: #ff8a4c;
  --color-primary-tint: #33211a;
  --color-primary-subtle: #241914;
  --color-on-primary: #1a0c04;
  --color-destructive: #ff6b81;
  --color-snackbar-action: #a63c06;
  --color-status-draft: #b4b8c2;
  --color-status-ready: #6cb8ff;
  --color-status-shot: #5bd99a;
  --color-status-dropped: #c4a0ee;
}

/* A phone takes one family name; a browser also needs the families that draw Chinese. */
@layer theme {
  :root {
    @variant web {
      --font-sans: "DM Sans", system-ui, sans-serif;
      --font-display: "DM Serif Display", serif;
      --font-mono: "Geist Mono", system-ui, monospace;
    }
  }
}

@utility font-sans-medium {
  font-family: var(--font-sans);
  font-weight: 500;
}

@utility font-sans-semibold {
  font-family: var(--font-sans);
  font-weight: 600;
}

@utility font-sans-italic {
  font-family: var(--font-sans);
  font-style: italic;
}

@utility font-mono-semibold {
  font-family: var(--font-mono);
  font-weight: 600;
}

/* Browser defaults that have no equivalent on a phone. */
@layer base {
  :root {
    @variant web {
      color-scheme: dark;
      scrollbar-color: var(--color-selected) transparent;
      /* Chinese has no italic face, and a slanted one is hard to read. */
      font-synthesis-style: none;
      /* The long image draws full-width punctuation untrimmed, so it must be laid out that way. */
      text-spacing-trim: space-all;
    }
  }

  /*
   * The router hides a covered screen with `display: none`, where a virtualized list measures every
   * row as 0 px high and then mounts all of them. This keeps the layout, as a phone does.
   */
  [inert][style*="display: none"] {
    @variant web {
      display: flex !important;
      visibility: hidden;
      content-visibility: hidden;
    }
  }

  /* The other tabs stay behind the open one, where the browser would paint them in every frame. */
  .tab-screens [inert] {
    @variant web {
      content-visibility: hidden;
    }
  }

  /* An icon keeps its size beside long text, as a native view does. */
  svg {
    @variant web {
      flex-shrink: 0;
    }
  }

  textarea {
    @variant web {
      resize: none;
    }
  }

  :focus-visible {
    @variant web {
      outline-color: var(--color-primary);
    }
  }
}
