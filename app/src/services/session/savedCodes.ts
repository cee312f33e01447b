import type { Context } from './context';
import type { Prompts } from './prompts';
import type { TokenKeeper } from './tokens';
import type { SavedCodes } from './types';

import { z } from 'zod';

import { biometrics } from '@/services/biometrics';
import { keystore } from '@/services/keystore';
import { codeStore } from '@/services/keystore/codeStore';

import { orNotStored } from './recordStorage';

const codesSchema = z.object({
  accessCode: z.string().optional(),
  userCode: z.string().optional(),
});
type Codes = z.infer<typeof codesSchema>;

const itemFor = (siteId: string) => `codes.${siteId}` as const;

/** Codes that cannot be read count as not saved: the user is asked instead. */
async function read(siteId: string, relayKey?: string): Promise<Codes> {
  try {
    const stored = await codeStore.read(itemFor(siteId), relayKey);
    return codesSchema.parse(JSON.parse(stored ?? '{}'));
  } catch {
    return {};
  }
}

export function createSavedCodes(
  { exclusively, gate, record }: Context,
  tokens: TokenKeeper,
  prompts: Prompts,
) {
  const relayKey = () => tokens.held()?.codesKey;

  const savedUserCode = async (siteId: string) =>
    (await exclusively(() => read(siteId, relayKey()))).userCode;

  const change = (siteId: string, edit: (codes: Codes) => Codes) =>
    exclusively(async () => {
      if (record().account) {
        const key = relayKey();
        const codes = JSON.stringify(edit(await read(siteId, key)));
        await orNotStored(codeStore.write(itemFor(siteId), codes, key));
      }
    });

  async function ownerIsHere(title: string) {
    const { biometrics: mode, checkBeforeUnset } = record();
    if (mode !== 'on' || !checkBeforeUnset || prompts.hasFreshProof()) {
      return true;
    }
    const { outcome } = await prompts.show(() =>
      biometrics.read({ fallback: 'Type the code', title }),
    );
    return outcome === 'released';
  }

  const isUnlocked = () => gate().phase === 'unlocked';

  const codes: SavedCodes = {
    forgetUserCode: (siteId) =>
      change(siteId, ({ accessCode }) => ({ accessCode })),
    hasUserCode: async (siteId) => (await savedUserCode(siteId)) !== undefined,
    save: (siteId, { accessCode, userCode }) =>
      change(siteId, (saved) => ({
        accessCode: accessCode || saved.accessCode,
        userCode: userCode || saved.userCode,
      })),
    async userCode(siteId, promptTitle) {
      const code = isUnlocked() ? await savedUserCode(siteId) : undefined;
      return code && (await ownerIsHere(promptTitle)) && isUnlocked()
        ? code
        : undefined;
    },
  };

  return {
    codes,
    dropSite: (siteId: string) =>
      exclusively(() => keystore.remove(itemFor(siteId))),
    upgradeCodes: () => exclusively(() => codeStore.upgrade(relayKey())),
  };
}
