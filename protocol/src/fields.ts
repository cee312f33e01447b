import { z } from 'zod';

import { MAX_PANEL_TEXT } from './limits';

const CONTROL_CHARACTER = /\p{Cc}/gu;
const withoutSpaces = (text: string) => text.replaceAll(/\s/g, '');
const onOneLine = (text: string) =>
  text.replaceAll(CONTROL_CHARACTER, ' ').replaceAll(/ {2,}/g, ' ').trim();

/** Codes are strings, because leading zeros count. */
function code(label: string, min: number, max: number) {
  const message = `${label} must be ${min} to ${max} digits`;
  return z
    .string(message)
    .overwrite(withoutSpaces)
    .regex(new RegExp(String.raw`^\d{${min},${max}}$`), message);
}

export const accessCodeSchema = code('Remote access code', 4, 8);
export const userCodeSchema = code('User code', 4, 6);

const PANEL_ID_LENGTH = 'Panel ID must be 6 to 20 characters long';
export const panelIdSchema = z
  .string(PANEL_ID_LENGTH)
  .trim()
  .min(6, PANEL_ID_LENGTH)
  .max(20, PANEL_ID_LENGTH)
  .regex(/^[\dA-Za-z]*$/, 'Panel ID may hold only letters and digits')
  .toUpperCase();

export const emailSchema = z
  .string('Enter your email address')
  .trim()
  .toLowerCase()
  .max(254, 'Email address must be at most 254 characters long')
  .regex(
    /^[^\s@\p{Cc}]+@[^\s@\p{Cc}]+$/u,
    'Enter an email address, such as name@example.com',
  );

const PASSWORD_TOO_LONG = 'Password must be at most 256 characters long';
/** Normalised, because keyboards differ in how they compose accents. */
export const passwordSchema = z
  .string('Enter your password')
  .min(1, 'Enter your password')
  .max(256, PASSWORD_TOO_LONG)
  .normalize('NFC');
export const newPasswordSchema = z
  .string('Enter a new password')
  .min(8, 'Password must be at least 8 characters long')
  .max(256, PASSWORD_TOO_LONG)
  .normalize('NFC');

export const nameSchema = z
  .string('Enter a name')
  .overwrite(onOneLine)
  .min(1, 'Enter a name')
  .max(40, 'Name must be at most 40 characters long');

/** Text from a panel is tidied and never refused: an odd name must not cost an alarm. */
export const panelTextSchema = z
  .string()
  .overwrite((text) => onOneLine(text).slice(0, MAX_PANEL_TEXT));

export const idSchema = z
  .string()
  .regex(/^[\w-]{1,64}$/, 'An id is 1 to 64 letters, digits, - or _');
export const timeSchema = z.iso.datetime({
  error: 'A time is ISO 8601, such as 2027-01-31T09:30:00Z',
  offset: true,
});
export const itemNumberSchema = z.int().min(1).max(65_535);

/** An enum that reads a value from a newer panel or relay as `unknown`. */
export const openEnum = <const Values extends readonly string[]>(
  values: Values,
) =>
  z
    .enum([...values, 'unknown'] as unknown as [
      'unknown' | Values[number],
      ...('unknown' | Values[number])[],
    ])
    .catch('unknown');

/** One line that names the first thing wrong with an input. */
export function describeProblem({ issues: [issue] }: z.ZodError): string {
  const field = issue?.path.join('.');
  return field ? `${field}: ${issue?.message}` : `${issue?.message}`;
}
