@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  body {
    background-color: var(--page);
  }

  :focus-visible {
    outline: 2px solid var(--primary);
    outline-offset: 1px;
  }
}
