@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  body {
    background-color: var(--page);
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
