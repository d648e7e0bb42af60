import { attentionRoutes } from '@/domain/api/attention';
import { feedbackRoutes } from '@/domain/api/feedback';
import { useRouteMutation, type RouteMutation } from '@/hooks/useRouteMutation';

const invalidates = [
  feedbackRoutes.listWorkerFeedback,
  feedbackRoutes.listAuthoredFeedback,
  ...Object.values(attentionRoutes),
];

export function useCreateFeedback(): RouteMutation<typeof feedbackRoutes.createFeedback> {
  return useRouteMutation(feedbackRoutes.createFeedback, { invalidates });
}

export function useUpdateFeedback(): RouteMutation<typeof feedbackRoutes.updateFeedback> {
  return useRouteMutation(feedbackRoutes.updateFeedback, { invalidates });
}

export function useDeleteFeedback(): RouteMutation<typeof feedbackRoutes.deleteFeedback> {
  return useRouteMutation(feedbackRoutes.deleteFeedback, { invalidates });
}
