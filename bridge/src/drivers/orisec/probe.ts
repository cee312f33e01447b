import type { Clock, PanelStatus } from '@remote-alarm/protocol';
import type { Greeting } from './codec/login';
import type { OrisecOptions } from './driver';
import type { PanelAddress } from './session/port';

import { systemClock } from '@remote-alarm/protocol';

import { namesOf } from '../eventWording';
import { Id } from './codec/ids';
import { wiringProblem } from './fog/wiring';
import { readLayout } from './panel/layout';
import { Mirror } from './panel/mirror';
import { statusOf } from './panel/status';
import { CodeRejected, NoAnswer } from './session/faults';
import { udpPorts } from './session/port';
import { onceMoreIfLost, Rank, Session } from './session/session';

export interface ProbeReport extends Pick<
  Greeting,
  'firmware' | 'model' | 'serial'
> {
  status: PanelStatus;
  /** What would keep the bridge from doing all that it could. */
  warnings: string[];
}

function diagnose(
  error: unknown,
  { host, port }: PanelAddress,
  loggedIn: boolean,
): unknown {
  if (error instanceof CodeRejected) {
    return new Error(
      `The panel at ${host}:${port} rejected the code (its error ${error.errorNumber}). Set REMOTE_ALARM_PANEL_CODE to a user code of this panel`,
    );
  }
  if (!(error instanceof NoAnswer)) {
    return error;
  }
  if (loggedIn) {
    return new Error(
      `The panel at ${host}:${port} took the code and then stopped answering. Stop any bridge or installer software that is using it`,
    );
  }
  return new Error(
    error.cause instanceof Error
      ? `Nothing is listening at ${host}:${port} (${error.cause.message}). Check the address and port`
      : `No answer from ${host}:${port}. Check the address, that no other program is using the panel, and save the panel's network settings again`,
  );
}

/** Logs in and reads the panel once. It sends no command. */
export async function probeOrisec(
  { address, code, fogUnits = [] }: OrisecOptions,
  clock: Clock = systemClock,
): Promise<ProbeReport> {
  const session = new Session(udpPorts(address), code, clock);
  const mirror = new Mirror();
  try {
    const greeting = await onceMoreIfLost(() => session.greet());
    mirror.adopt(await readLayout(session, greeting));
    for (const frame of mirror.statusFrames(Id.omitRules)) {
      await onceMoreIfLost(() =>
        session.turn(Rank.poll, (link) => mirror.update(link, frame)),
      );
    }
    const { reading } = mirror;
    if (!reading) {
      throw new NoAnswer();
    }

    const { firmware, model, serial, userAreaIds } = greeting;
    const barred = reading.areas.filter(
      ({ id }) => userAreaIds?.includes(id) === false,
    );
    const warnings = fogUnits.flatMap((unit) => {
      const problem = wiringProblem(unit, reading);
      return problem
        ? `${problem}, which the settings give for ${unit.name}`
        : [];
    });
    if (barred.length > 0) {
      warnings.push(`This code cannot set ${namesOf(barred)}`);
    }
    return {
      firmware,
      model,
      serial,
      status: statusOf(reading, fogUnits),
      warnings,
    };
  } catch (error) {
    throw diagnose(error, address, session.greeting !== undefined);
  } finally {
    session.close();
  }
}
