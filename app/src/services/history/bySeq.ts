type Numbered = { seq: number };

/** One list, newest arrival first, with each arrival number once. */
export const joinBySeq = <Item extends Numbered>(
  ...lists: (readonly Item[])[]
): Item[] =>
  [...new Map(lists.flat().map((item) => [item.seq, item])).values()].sort(
    (a, b) => b.seq - a.seq,
  );

/** For a whole log, newest first: a panel's events are numbered without gaps. */
export const hasGaps = (log: readonly Numbered[]) =>
  log.some(({ seq }, index) => seq + index !== log[0]?.seq);
