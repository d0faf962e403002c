import {problemIn} from '@boxing-club/contract/problems';
import {REASONS} from '@boxing-club/contract/refusals';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {DatabaseBusy} from '../errors/database-busy';
import {Refusal, badField} from '../errors/refusal';

function refusalFor(error: FastifyError | Refusal): Refusal | null {
  if (error instanceof Refusal) {
    return error;
  }
  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.');
    return badField(field || 'body', problemIn(issue.message));
  }
  const status = error.statusCode ?? 500;
  if (status === 413) {
    return new Refusal('too_large');
  }
  return status < 500
    ? new Refusal(
        'invalid_input',
        {field: 'body', problem: 'invalid'},
        error.message,
      )
    : null;
}

export function answerError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  if (error instanceof DatabaseBusy) {
    request.log.warn(error.message);
    // With no `reason`, the app sends a scan again by itself.
    reply
      .code(503)
      .header('retry-after', 1)
      .send({message: 'The server is busy'});
    return;
  }
  const refusal = refusalFor(error);
  if (!refusal) {
    request.log.error({err: error}, 'a request failed');
    // With no `reason`, the app knows that the outcome is unknown.
    reply.code(500).send({message: 'The server failed'});
    return;
  }
  const {reason, message, details} = refusal;
  if (details.retryAfterSec) {
    reply.header('retry-after', details.retryAfterSec);
  }
  reply.code(REASONS[reason][0]).send({reason, message, ...details});
}
