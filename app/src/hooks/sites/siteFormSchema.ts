import {
  accessCodeSchema,
  newSiteSchema,
  userCodeSchema,
} from '@remote-alarm/protocol';
import { z } from 'zod';

const unlessBlank = (code: z.ZodString) =>
  z
    .string()
    .transform((typed) => typed.trim() || undefined)
    .pipe(code.optional());

export const addSiteFormSchema = newSiteSchema.extend({
  userCode: unlessBlank(userCodeSchema),
});

/** A code left blank stays as it is, so that editing never has to read one back. */
export const editSiteFormSchema = addSiteFormSchema.extend({
  accessCode: unlessBlank(accessCodeSchema),
});

export type TypedSite = z.input<typeof editSiteFormSchema>;
export type ParsedSite = z.output<typeof editSiteFormSchema>;
