/** The panel did not do its part of an exchange. Anything else thrown is a bug. */
export class LinkFault extends Error {}

/** No usable reply came. The request may or may not have arrived. */
export class NoAnswer extends LinkFault {
  constructor(cause?: Error) {
    super('The panel did not answer', { cause });
  }
}

/** The panel answered a read with an error. */
export class ReadRefused extends LinkFault {
  constructor(ids: readonly number[]) {
    super(`The panel would not give table ${ids.join(', ')}`);
  }
}

export class CodeRejected extends LinkFault {
  constructor(readonly errorNumber: number) {
    super(`The panel rejected the code (its error ${errorNumber})`);
  }
}

/** For `catch`: goes on with undefined after a link fault, and lets bugs through. */
export function ignoreLinkFault(error: unknown): undefined {
  if (error instanceof LinkFault) {
    return undefined;
  }
  throw error;
}
