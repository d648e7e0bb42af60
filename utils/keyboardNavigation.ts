import type { KeyboardEvent } from 'react';

function findTargetIndex(key: string, index: number, labels: string[]): number {
  switch (key) {
    case 'ArrowRight':
    case 'ArrowDown':
      return (index + 1) % labels.length;
    case 'ArrowLeft':
    case 'ArrowUp':
      return (index + labels.length - 1) % labels.length;
    case 'Home':
      return 0;
    case 'End':
      return labels.length - 1;
    default: {
      const initials = labels.map((label) => label.charAt(0).toLowerCase());
      const laterIndex = initials.indexOf(key.toLowerCase(), index + 1);
      return laterIndex === -1 ? initials.indexOf(key.toLowerCase()) : laterIndex;
    }
  }
}

/** Moves the browser's focus among tabs, radios or options by arrow key, Home, End or first letter. */
export function moveFocusWithinGroup(event: KeyboardEvent): void {
  if (event.ctrlKey || event.metaKey || event.altKey) return;
  const group = event.currentTarget.closest('[role=tablist], [role=radiogroup], [role=listbox]');
  const members = Array.from(
    group?.querySelectorAll<HTMLElement>(`[role=${event.currentTarget.role}]`) ?? [],
  );
  const index = members.findIndex((member) => member === event.currentTarget);
  const labels = members.map((member) => member.textContent);
  const target = members[findTargetIndex(event.key, index, labels)];
  if (!target) return;
  event.preventDefault();
  target.focus();
}
