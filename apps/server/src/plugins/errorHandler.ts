import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { ApiError } from '@cocuyo/core';
import type {
  ConnectionError,
  FastifyError,
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
} from 'fastify';
import { isDatabaseUnavailable } from '../database/isDatabaseUnavailable';

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || 'body';
    const message = `${field}: ${issue.message}`;
    return new ApiError('invalid_input', { message, details: { field } });
  }
  if (error.statusCode === 413) {
    return new ApiError('payload_too_large');
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('malformed_request', { message: error.message });
  }
  return new ApiError(isDatabaseUnavailable(error) ? 'service_unavailable' : 'internal_error');
}

export function sendErrorResponse(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const apiError = convertToApiError(error);
  if (apiError.statusCode >= 500) {
    request.log.error({ err: error }, 'Request failed');
  }
  return reply.status(apiError.statusCode).send(apiError.toResponse());
}

/** Answers a request that Node's HTTP parser refused, for which no `reply` exists. */
export function sendParserErrorResponse(error: ConnectionError, socket: Socket): void {
  const apiError = new ApiError(
    error.code === 'HPE_HEADER_OVERFLOW' ? 'payload_too_large' : 'malformed_request',
  );
  const body = JSON.stringify(apiError.toResponse());
  const responseLines = [
    `HTTP/1.1 ${apiError.statusCode} ${STATUS_CODES[apiError.statusCode]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
    '',
    body,
  ];
  if (socket.writable) {
    socket.write(responseLines.join('\r\n'));
  }
  socket.destroy();
}

/** Gives every failure the shape `{error, code}`. */
export function registerErrorHandler(server: FastifyInstance): void {
  server.setErrorHandler(sendErrorResponse);

  server.setNotFoundHandler(() => {
    throw new ApiError('not_found');
  });
}
