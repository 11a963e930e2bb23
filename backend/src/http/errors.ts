import {
  Catch,
  HttpException,
  HttpStatus,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { Response } from 'express';

export class TooManyRequests extends HttpException {
  constructor(readonly retryAfterSeconds: number) {
    super('Too many requests', HttpStatus.TOO_MANY_REQUESTS);
  }
}

/** An SQLSTATE or system code. Messages are never used: a failed query's repeats its values. */
export function errorCode(error: unknown): string {
  if (!(error instanceof Error)) return 'unknown';
  if (error.cause) return errorCode(error.cause);
  return 'code' in error ? String(error.code) : error.name;
}

export const logFailure = (what: string, error: unknown): void =>
  console.error(
    `${new Date().toISOString()} ${what} failed: ${errorCode(error)}`,
  );

function statusOf(error: unknown): number {
  if (error instanceof HttpException) return error.getStatus();
  // The body parser's refusals carry a status of their own.
  const { status = 0 } = Object(error) as { status?: number };
  return status >= 400 && status < 500
    ? status
    : HttpStatus.INTERNAL_SERVER_ERROR;
}

/** Answers with the status alone, so that nothing from a request is echoed or logged. */
@Catch()
export class BareStatusFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const status = statusOf(error);
    if (status >= 500) logFailure('A call', error);
    if (error instanceof TooManyRequests)
      response.setHeader('Retry-After', error.retryAfterSeconds);
    response.status(status).end();
  }
}
