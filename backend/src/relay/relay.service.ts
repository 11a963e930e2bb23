import {
  BadRequestException,
  ConflictException,
  Inject,
  Injectable,
  NotFoundException,
  UnauthorizedException,
} from '@nestjs/common';
import { CODE_PATTERN, codeOf, readNonce } from '@plural/protocol/code';
import type {
  Publication,
  Registration,
  StoredBlob,
} from '@plural/protocol/wire';
import { DB, type Db } from '../db/database';
import { readBlob, saveBlob } from '../db/functions/blob';
import { addEntry, deleteEntry, identify } from '../db/functions/entry';
import { errorCode } from '../http/errors';

const FOREIGN_KEY_VIOLATION = '23503';

const decode = (text: string) => Buffer.from(text, 'base64');

@Injectable()
export class RelayService {
  constructor(@Inject(DB) private readonly db: Db) {}

  async register(
    verifier: string,
    { code, keyPublic }: Registration,
  ): Promise<void> {
    if (codeOf(decode(keyPublic), decode(verifier)) !== code)
      throw new BadRequestException();
    await addEntry(this.db, { code, keyPublic, verifier });
    if ((await identify(this.db, { verifier })) !== code)
      throw new ConflictException();
  }

  async publish(senderCode: string, publication: Publication): Promise<void> {
    const counter = String(readNonce(decode(publication.nonce)).counter);
    try {
      await saveBlob(this.db, { ...publication, senderCode, counter });
    } catch (error) {
      // The sender's entry was deleted while this call was under way.
      throw errorCode(error) === FOREIGN_KEY_VIOLATION
        ? new UnauthorizedException()
        : error;
    }
  }

  async read(recipientCode: string, senderCode: string): Promise<StoredBlob> {
    const blob =
      CODE_PATTERN.test(senderCode) &&
      (await readBlob(this.db, { senderCode, recipientCode }));
    if (!blob) throw new NotFoundException();
    return blob;
  }

  leave(code: string): Promise<void> {
    return deleteEntry(this.db, { code });
  }
}
