import { noteRoutes } from '@/domain/api/notes';
import { useRouteMutation, type RouteMutation } from '@/hooks/useRouteMutation';

const invalidates = [noteRoutes.listNotes, noteRoutes.listWorkerNotes];

export function useCreateNote(): RouteMutation<typeof noteRoutes.createNote> {
  return useRouteMutation(noteRoutes.createNote, { invalidates });
}

export function useUpdateNote(): RouteMutation<typeof noteRoutes.updateNote> {
  return useRouteMutation(noteRoutes.updateNote, { invalidates });
}

export function useDeleteNote(): RouteMutation<typeof noteRoutes.deleteNote> {
  return useRouteMutation(noteRoutes.deleteNote, { invalidates });
}
