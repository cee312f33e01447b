import type { Cancel, Clock } from '@remote-alarm/protocol';
import type { Block, Read } from '../codec/frame';
import type { Greeting } from '../codec/login';
import type { OpenPort } from './port';

import { Id } from '../codec/ids';
import { decodeLogin } from '../codec/login';
import { loginRequest } from '../codec/requests';
import { CodeRejected, NoAnswer, ReadRefused } from './faults';
import { Turns } from './turns';
import { answers, REPLY_TIMEOUT_MS, Wire } from './wire';

/** Who has the link next. The first two also cut short a wait for a lost reply. */
export const Rank = { command: 2, fogOff: 1, poll: 3, unset: 0 } as const;
export type Rank = (typeof Rank)[keyof typeof Rank];

/** Five times the longest usual reply. */
const HURRIED_TIMEOUT_MS = 250;
/** Logins fill the panel's own log, so one lost datagram does not cause one. */
const LOSSES_BEFORE_LOGIN = 2;

/** What the panel said to a command. `taken` does not mean that it acted. */
export type Delivery = 'declined' | 'taken' | 'unanswered';

/** The link, for the length of one turn. */
export interface Link {
  /** Acts as another user for the rest of the turn. The code is tried once. */
  logInAs(code: string): Promise<Greeting>;
  /** Logs in if there is any doubt. Call it before `send`, and before the last look at a deadline. */
  prepare(): Promise<void>;
  /** One frame of reads, as the standing user. The blocks come back in the same order. */
  read(reads: readonly Read[]): Promise<Block[]>;
  /** Writes at once, and once only. */
  send(command: Block): Promise<Delivery>;
}

/** Shares the panel's one link, and keeps it logged in with the standing code. */
export class Session {
  closed = false;
  /** From the latest login with the standing code. */
  greeting?: Greeting;
  /** Once the panel has rejected the standing code, it is never sent again. */
  rejection?: CodeRejected;

  private holder?: { rank: Rank; timeoutMs: number };
  private losses = 0;
  private readonly sleepers = new Set<Cancel>();
  private standing = false;
  private readonly turns = new Turns();
  private readonly wire: Wire;

  constructor(
    openPort: OpenPort,
    private readonly code: string,
    private readonly clock: Clock,
  ) {
    this.wire = new Wire(openPort, clock);
  }

  close(): void {
    this.closed = true;
    this.wire.close();
    this.sleepers.forEach((wake) => wake());
  }

  /** Logs in afresh, to learn what the panel is now. */
  greet(): Promise<Greeting> {
    return this.turn(Rank.poll, () => this.logInStanding());
  }

  /** A turn for one frame of reads, with a second try, since single losses are normal. */
  read(reads: readonly Read[], rank: Rank): Promise<Block[]> {
    return onceMoreIfLost(() => this.turn(rank, (link) => link.read(reads)));
  }

  /** Ends early when the session closes. */
  sleep(ms: number): Promise<void> {
    return new Promise((resolve) => {
      if (this.closed || ms <= 0) {
        resolve();
        return;
      }
      const wake = () => {
        cancel();
        this.sleepers.delete(wake);
        resolve();
      };
      const cancel = this.clock.after(ms, wake);
      this.sleepers.add(wake);
    });
  }

  turn<Result>(
    rank: Rank,
    job: (link: Link) => Promise<Result>,
    timeoutMs = REPLY_TIMEOUT_MS,
  ): Promise<Result> {
    if (this.hurriesHolder(rank)) {
      this.wire.hurry(HURRIED_TIMEOUT_MS);
    }
    return this.turns.take(() => {
      this.holder = { rank, timeoutMs };
      return job(this.link);
    }, rank);
  }

  private readonly link: Link = {
    logInAs: (code) => this.logIn(code),
    prepare: async () => {
      if (!this.standing || this.losses > 0) {
        await this.logInStanding();
      }
    },
    read: (reads) => this.readAsStanding(reads),
    send: async (command) => {
      const { blocks } = await this.exchange([command]);
      if (blocks.length === 0) {
        return 'unanswered';
      }
      const declined = blocks.some(({ id }) => id === Id.error);
      // The usual cause is a login that the panel has forgotten.
      this.standing &&= !declined;
      return declined ? 'declined' : 'taken';
    },
  };

  private async exchange(request: readonly (Block | Read)[]) {
    const reply = await this.wire.ask(request, this.timeoutMs());
    if (reply.complete) {
      this.losses = 0;
    } else {
      this.wire.changePort();
      this.losses += 1;
      this.standing &&= this.losses < LOSSES_BEFORE_LOGIN;
    }
    return reply;
  }

  private hurriesHolder(rank: number): boolean {
    return rank < Math.min(Rank.command, this.holder?.rank ?? 0);
  }

  private async logIn(code: string): Promise<Greeting> {
    this.standing = false;
    // On the old port, a late acceptance of one code could pass for acceptance of this one.
    this.wire.changePort();
    const reply = await this.wire.ask(loginRequest(code), this.timeoutMs());
    const login = decodeLogin(reply.blocks);
    if (!login) {
      throw new NoAnswer(reply.error);
    }
    if (!login.accepted) {
      throw new CodeRejected(login.error);
    }
    this.losses = 0;
    return login.greeting;
  }

  private async logInStanding(): Promise<Greeting> {
    if (this.rejection) {
      throw this.rejection;
    }
    try {
      this.greeting = await this.logIn(this.code);
    } catch (error) {
      this.rejection = error instanceof CodeRejected ? error : undefined;
      throw error;
    }
    this.standing = true;
    return this.greeting;
  }

  private async readAsStanding(reads: readonly Read[]): Promise<Block[]> {
    const loginIsNew = !this.standing;
    if (loginIsNew) {
      await this.logInStanding();
    }
    const portIsNew = this.losses > 0;
    const { blocks, error } = await this.exchange(reads);
    const found = reads.flatMap(
      (wanted) => blocks.find((block) => answers(block, wanted)) ?? [],
    );
    if (found.length === reads.length) {
      return found;
    }
    if (!blocks.some(({ id }) => id === Id.error)) {
      throw new NoAnswer(error);
    }
    // Every panel gives its flags, so an error for them means that the login is gone.
    const loginIsInDoubt = portIsNew || reads.some(({ id }) => id === Id.flags);
    if (loginIsInDoubt && !loginIsNew) {
      this.standing = false;
      return this.readAsStanding(reads);
    }
    throw new ReadRefused(reads.map(({ id }) => id));
  }

  private timeoutMs(): number {
    return this.hurriesHolder(this.turns.nextRank)
      ? HURRIED_TIMEOUT_MS
      : (this.holder?.timeoutMs ?? REPLY_TIMEOUT_MS);
  }
}

/** Only for work that writes nothing before it can fail. */
export function onceMoreIfLost<Result>(
  attempt: () => Promise<Result>,
): Promise<Result> {
  return attempt().catch((error: unknown) => {
    if (error instanceof NoAnswer) {
      return attempt();
    }
    throw error;
  });
}
