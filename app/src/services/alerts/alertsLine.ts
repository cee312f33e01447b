import type { Cancel } from '@remote-alarm/protocol';
import type { KeptConnection, Line } from '@/sockets/keepConnected';
import type { AlertsDeps } from './types';

import { notificationSchema } from '@remote-alarm/protocol';

import { keepConnected } from '@/sockets/keepConnected';
import { follow } from '@/store/follow';
import { foregroundChanged, networkChanged } from '@/store/reducers/connection';
import { alertsLineChanged, selectDelivery } from '@/store/reducers/inbox';
import {
  selectIsUnlocked,
  selectRelayUrl,
  selectSignInId,
} from '@/store/reducers/session';

/** Slow, to spare the battery. The relay's own pings keep the connection open meanwhile. */
const CATCH_UP_MS = 60_000;

/** The socket of a locked app. Its token can receive alerts and do nothing else. */
export function holdAlertsLine(deps: AlertsDeps): Cancel {
  const { clock, link, listen, push, session, store } = deps;
  let connection: KeptConnection | undefined;

  async function catchUp(line: Line) {
    const since = selectDelivery(store.getState()).caughtUpTo ?? 0;
    const missed = notificationSchema
      .array()
      .parse(
        await line.ask((reply) =>
          line.socket.emit('notifications:missed', since, reply),
        ),
      );
    push.catchUp(missed, Math.max(since, ...missed.map(({ seq }) => seq)));
    store.dispatch(alertsLineChanged({ down: false }));
  }

  const connect = () =>
    keepConnected({
      clock,
      heartbeat: catchUp,
      heartbeatMs: CATCH_UP_MS,
      onDown: () => store.dispatch(alertsLineChanged({ down: true })),
      onRefused: (failure) => session.rejected(failure),
      open(line) {
        line.socket.on('notification:new', (pushed) => {
          const { data: alert } = notificationSchema.safeParse(pushed);
          if (alert) {
            push.receive(alert);
          }
        });
        return catchUp(line);
      },
      async target() {
        const token = await session.alertsToken();
        const url = selectRelayUrl(store.getState());
        if (!token || !url) {
          throw new Error('This device has no token for alerts');
        }
        return { token, url };
      },
    });

  const stops = [
    // Only an unlocked app can fetch the token, should the sign-in have failed to.
    link.on('up', () => session.alertsToken()),
    follow(
      store,
      (state) => (selectIsUnlocked(state) ? undefined : selectSignInId(state)),
      (lockedSignIn) => {
        connection?.stop();
        connection = lockedSignIn ? connect() : undefined;
        store.dispatch(alertsLineChanged({ down: false }));
      },
    ),
    // After a resume or a change of network, a socket may be dead without knowing.
    ...[foregroundChanged, networkChanged].map((actionCreator) =>
      listen({
        actionCreator,
        effect: ({ payload: isBack }) =>
          void (isBack && connection?.reconnect()),
      }),
    ),
    () => connection?.stop(),
  ];
  return () => stops.forEach((stop) => stop());
}
