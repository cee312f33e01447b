import { failureOf } from '@/data/failures';
import { toast } from '@/services/toast';

/** Resolves with whether the work succeeded, and toasts the cause if it did not. */
export const reportingFailure = (title: string, work: Promise<unknown>) =>
  work.then(
    () => true,
    (error: unknown) => {
      toast({ kind: 'error', message: failureOf(error).message, title });
      return false;
    },
  );
