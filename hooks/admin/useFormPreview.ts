import type { UseQueryResult } from '@tanstack/react-query';
import noop from 'lodash/noop';
import { useWatch, type Control, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import type { Route, RouteInput, RouteOutput } from '@/domain/api/route';
import { useDebouncedSearch } from '@/hooks/useDebouncedSearch';
import { useRouteQuery } from '@/hooks/useRouteQuery';

/** Reads `route` with the form's values as its query once typing pauses. Null while they are invalid. */
export function useFormPreview<
  R extends Route & { method: 'GET'; query: z.ZodObject },
  Input extends FieldValues,
  Output,
>(
  route: R,
  schema: z.ZodType<Output, Input>,
  control: Control<Input, unknown, Output>,
  params?: { id: string },
): UseQueryResult<RouteOutput<R>> | null {
  const { success, data } = schema.safeParse(useWatch({ control }));
  const isTyping = useDebouncedSearch(JSON.stringify({ data }), noop);
  const preview = useRouteQuery(route, { params, query: data } as RouteInput<R>, {
    enabled: success && !isTyping,
  });
  return success ? preview : null;
}
