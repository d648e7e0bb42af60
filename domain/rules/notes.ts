import { hasRoleAtLeast, type Relation } from './permissions';

/** Applies to new notes. Authors always read, edit and delete the ones that they have written. */
export function canAddNote({ role, isSelf }: Relation): boolean {
  return !isSelf && hasRoleAtLeast(role, 'manager');
}
