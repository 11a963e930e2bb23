import {
  Inject,
  Injectable,
  type OnModuleDestroy,
  type OnModuleInit,
} from '@nestjs/common';
import { DB, type Db } from '../db/database';
import { deleteExpiredEntries } from '../db/functions/entry';
import { logFailure } from '../http/errors';

const SWEEP_INTERVAL_MS = 60 * 60_000;

/** Deletes entries whose owner has made no call for a year. */
@Injectable()
export class ExpiryService implements OnModuleInit, OnModuleDestroy {
  private timer?: NodeJS.Timeout;

  constructor(@Inject(DB) private readonly db: Db) {}

  async onModuleInit(): Promise<void> {
    await this.sweep();
    this.timer = setInterval(() => this.sweep(), SWEEP_INTERVAL_MS);
  }

  onModuleDestroy(): void {
    clearInterval(this.timer);
  }

  private sweep(): Promise<void> {
    return deleteExpiredEntries(this.db).catch((error) =>
      logFailure('Expiry', error),
    );
  }
}
