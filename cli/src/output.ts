import { ZodError } from 'zod';

export function print(line: string) {
  process.stdout.write(`${line}\n`);
}

/** For remarks beside a result that a script may be capturing. */
export function remark(line: string) {
  process.stderr.write(`${line}\n`);
}

export function printTable(rows: string[][]) {
  const widths = rows.reduce<number[]>(
    (widest, row) =>
      row.map((cell, column) => Math.max(cell.length, widest[column] ?? 0)),
    [],
  );
  const lines = rows.map((row) =>
    row
      .map((cell, column) => cell.padEnd(widths[column] ?? 0))
      .join('  ')
      .trimEnd(),
  );
  print(lines.join('\n'));
}

function causeOf(error: unknown): string {
  if (error instanceof ZodError) {
    return error.issues[0]?.message ?? error.message;
  }
  if (error instanceof AggregateError && !error.message) {
    return causeOf(error.errors[0]);
  }
  if (!(error instanceof Error)) {
    return String(error);
  }
  // The relay keeps the detail, such as a refused certificate, from its clients.
  return 'code' in error && error.code === 'storeUnavailable' && error.cause
    ? `${error.message} (${causeOf(error.cause)})`
    : error.message;
}

export function exitWithMistake(error: unknown): never {
  remark(`error: ${causeOf(error).replaceAll(/\s*\n\s*/g, ' ')}`);
  process.exit(1);
}
