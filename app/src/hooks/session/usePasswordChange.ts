import { zodResolver } from '@hookform/resolvers/zod';
import { passwordChangeSchema } from '@remote-alarm/protocol';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { changePassword } from '@/data/services/account';
import { useRuntime } from '@/runtime/context';
import { haptics } from '@/services/haptics';
import { toast } from '@/services/toast';

import { useSubmission } from './useSubmission';

// Typed twice, because only the relay's operator can rescue a mistyped one.
const formSchema = passwordChangeSchema
  .extend({ repeated: z.string().normalize('NFC') })
  .refine(({ newPassword, repeated }) => newPassword === repeated, {
    error: 'The two new passwords differ',
    path: ['repeated'],
  });

export function usePasswordChange(onChanged: () => void) {
  const { session } = useRuntime();
  const form = useForm({
    defaultValues: { currentPassword: '', newPassword: '', repeated: '' },
    resolver: zodResolver(formSchema),
  });
  const submission = useSubmission(
    form,
    async ({ repeated, ...change }) => {
      await changePassword(session.http, change);
      haptics.success();
      toast({
        kind: 'success',
        message: 'Your other devices are signed out.',
        title: 'Password changed',
      });
      onChanged();
    },
    { wrongPassword: 'currentPassword' },
  );

  return { ...submission, form };
}
