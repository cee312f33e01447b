import { z } from 'zod';

// React Native's URL class is incomplete, so the address is taken apart here.
const ADDRESS =
  /^(?:(https?):\/\/)?(\[[\d:a-f]+]|[\da-z][\d.a-z-]*)(:\d{1,5})?(?:\/(?:app\/?)?)?$/;
const LOOPBACK = /^(?:localhost|127(?:\.\d{1,3}){3}|\[?::1]?)$/;

export const isLoopback = (host: string) => LOOPBACK.test(host.toLowerCase());

/** Turns an address as people type or paste it into the relay's origin. */
export function relayAddressSchema({ allowPlainHttp = false } = {}) {
  return z
    .string()
    .trim()
    .toLowerCase()
    .transform((typed, context) => {
      const [, givenScheme, host, port = ''] = ADDRESS.exec(typed) ?? [];
      if (!host || Number(port.slice(1)) > 65_535) {
        context.addIssue(
          'Enter the address of the relay, such as https://alarm.example.com',
        );
        return z.NEVER;
      }
      const scheme = givenScheme ?? (isLoopback(host) ? 'http' : 'https');
      if (scheme === 'http' && !isLoopback(host) && !allowPlainHttp) {
        context.addIssue(
          'Use an https:// address, because http:// would send your codes in the clear',
        );
        return z.NEVER;
      }
      return `${scheme}://${host}${port}`;
    });
}
