@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  body {
    background-color: var(--page);
  }

  /* expo-font declares every font as regular, so Safari and Firefox would embolden the bold ones again.
     Chromium, which alone has `app-region`, reads a font's own weight, and needs synthesis for fallback fonts. */
  @supports not (app-region: drag) {
    body {
      font-synthesis: style;
    }
  }

  input::placeholder,
  textarea::placeholder {
    color: var(--placeholder);
  }

  :focus-visible {
    outline: 2px solid var(--primary);
    outline-offset: 1px;
  }
}
