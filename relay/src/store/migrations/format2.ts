import type { Compilable } from 'kysely';
import type { Dialect } from '../store';

export const format2 = ({ builder: { schema } }: Dialect): Compilable[] => [
  schema.alterTable('users').addColumn('codesKey', 'text'),
];
