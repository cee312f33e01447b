import type { BlockingZone, Site } from '@remote-alarm/protocol';
import type { CodedAction, Question, SetCommand } from './types';

import { useEffect, useRef, useState } from 'react';

import { useRuntime } from '@/runtime/context';
import { linkSettled } from '@/services/commands/linkSettled';
import { toast } from '@/services/toast';

import { ACTION_NAMES } from './types';
import { useArmingReport } from './useArmingReport';

/** Sets, unsets and resets one site, asking the user for whatever the panel still needs. */
export function useArming({ capabilities, id: siteId, name }: Site) {
  const runtime = useRuntime();
  const { commands, session } = runtime;
  const report = useArmingReport(siteId);
  const [question, setQuestion] = useState<Question>();
  const readingCode = useRef(false);
  const openQuestion = useRef(question);
  useEffect(() => {
    openQuestion.current = question;
  });

  /** A late refusal must not push aside a code that is being typed to unset. */
  const askUnlessBusy = (next: Question) =>
    setQuestion((open) => (open?.type === 'code' ? open : next));

  async function set(command: SetCommand, omitted: BlockingZone[] = []) {
    setQuestion(undefined);
    const omitZones = omitted.map(({ number }) => number);
    const payload =
      omitted.length > 0 ? { ...command.payload, omitZones } : command.payload;
    const outcome = await commands.send(siteId, {
      ...command,
      payload,
    } as SetCommand);
    const { omittable = false, zones = [] } = outcome;
    const explainedOnScreen = zones.length > 0;
    if (report(command, outcome, { explainedOnScreen }) && explainedOnScreen) {
      // A refused set omits nothing, so the zones already agreed to are listed again.
      const agreed = omitted.filter(
        ({ number }) => !zones.some((zone) => zone.number === number),
      );
      askUnlessBusy({
        command,
        omittable: omittable && capabilities.omit,
        type: 'zones',
        zones: [...agreed, ...zones].sort((a, b) => a.number - b.number),
      });
    }
  }

  async function sendCode(
    { areaIds, kind }: CodedAction,
    userCode: string,
    willAskAgain = () => true,
  ) {
    const command = { kind, payload: { areaIds, userCode } };
    const outcome = await commands.send(siteId, command);
    const wrong = outcome.reason === 'wrongCode';
    const inView = report(command, outcome, {
      explainedOnScreen: wrong && willAskAgain(),
    });
    return { accepted: outcome.status === 'acked', inView, wrong };
  }

  async function readSavedCode({ kind }: CodedAction) {
    readingCode.current = true;
    const code = await session.codes
      .userCode(siteId, `${ACTION_NAMES[kind]} ${name}`)
      .catch(() => undefined);
    if (code) {
      await linkSettled(runtime);
    }
    readingCode.current = false;
    return code;
  }

  return {
    ask: setQuestion,
    dismiss: () => setQuestion(undefined),
    question,
    set,
    /** Resolves with whether the panel rejected the code, in which case the question stays. */
    async submitCode(action: CodedAction, userCode: string, save: boolean) {
      const isOpen = () => openQuestion.current === question;
      const { accepted, wrong } = await sendCode(action, userCode, isOpen);
      if (!wrong && isOpen()) {
        setQuestion(undefined);
      }
      if (accepted && save) {
        await session.codes
          .save(siteId, { userCode })
          .catch(() =>
            toast({ kind: 'warning', title: 'The code could not be saved' }),
          );
      }
      return wrong;
    },
    /** Tries the saved code once, and asks for one if there is none or it is rejected. */
    async withCode(action: CodedAction) {
      if (readingCode.current) {
        return;
      }
      setQuestion(undefined);
      const saved = await readSavedCode(action);
      if (!saved) {
        setQuestion({ action, replacing: false, type: 'code' });
        return;
      }
      const { inView, wrong } = await sendCode(action, saved);
      if (wrong) {
        // Each further try of it would bring a lock-out nearer.
        await session.codes.forgetUserCode(siteId).catch(() => undefined);
        if (inView) {
          askUnlessBusy({ action, replacing: true, type: 'code' });
        }
      }
    },
  };
}

export type Arming = ReturnType<typeof useArming>;
