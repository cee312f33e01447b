import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';

import { FAILURE_STATUS } from '@remote-alarm/protocol';

import { notFound, RelayFailure, toFailure } from '../shared/failures';

/** Fastify's own messages can quote the request, so they are replaced. */
function translate(error: FastifyError, bodyBytes: number) {
  // An id that cannot exist is answered like one that does not.
  if (error.validationContext === 'params') {
    return notFound('address');
  }
  if (error instanceof RelayFailure) {
    return error;
  }
  switch (error.code) {
    case 'FST_ERR_CTP_BODY_TOO_LARGE':
      return new RelayFailure(
        'tooLarge',
        `A body can be at most ${bodyBytes} bytes`,
      );
    case 'FST_ERR_CTP_INVALID_JSON_BODY':
      return new RelayFailure('badRequest', 'The body is not valid JSON');
    case 'FST_ERR_CTP_INVALID_MEDIA_TYPE':
      return new RelayFailure(
        'badRequest',
        'Send the body as Content-Type: application/json',
      );
    default:
      return (error.statusCode ?? 500) < 500
        ? new RelayFailure('badRequest', 'The request is malformed')
        : error;
  }
}

export const failureReplier =
  ({ limits, log }: Context) =>
  (
    thrown: FastifyError | RelayFailure,
    request: FastifyRequest,
    reply: FastifyReply,
  ) => {
    const error = translate(thrown as FastifyError, limits.bodyBytes);
    const failure = toFailure(error, log);
    if (error instanceof RelayFailure && error.retryAfterMs) {
      reply.header('retry-after', Math.ceil(error.retryAfterMs / 1000));
    }
    const guessed = [
      'pairingFailed',
      'wrongCredentials',
      'wrongPassword',
    ].includes(failure.error);
    log[guessed ? 'warn' : 'debug'](
      {
        address: request.ip,
        error: failure.error,
        route: request.routeOptions.url,
      },
      'Request refused',
    );
    void reply.code(FAILURE_STATUS[failure.error]).send(failure);
  };
