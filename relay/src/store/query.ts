import type { Compilable, CompiledQuery, Kysely } from 'kysely';
import type { Dialect, Sql } from './store';
import type { Tables } from './tables';

class Placeholder {
  readonly field: string;

  constructor(field: string) {
    this.field = field;
  }
}

/**
 * A Kysely query that is compiled once for each dialect, since building one costs several
 * times what SQLite takes to run it. `build` sees placeholders, so it must not look at the
 * values, and every call must give the same fields.
 */
export function query<Row, Args extends object = object>(
  build: (db: Kysely<Tables>, args: Args) => Compilable<Row>,
) {
  const compiled: Partial<Record<Dialect['name'], CompiledQuery>> = {};

  const compile = ({ builder }: Dialect, args: Args) => {
    const placeholders = Object.fromEntries(
      Object.keys(args).map((field) => [field, new Placeholder(field)]),
    );
    return build(builder, placeholders as Args).compile();
  };

  return (sql: Sql, args: Args) => {
    const statement = (compiled[sql.dialect.name] ??= compile(
      sql.dialect,
      args,
    ));
    const values = statement.parameters.map((value) =>
      value instanceof Placeholder ? args[value.field as keyof Args] : value,
    );
    return sql.run(statement.sql, values) as Promise<Row[]>;
  };
}
