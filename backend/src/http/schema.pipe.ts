import { BadRequestException, type PipeTransform } from '@nestjs/common';
import type { ZodType } from 'zod';

export class SchemaPipe<Value> implements PipeTransform {
  constructor(private readonly schema: ZodType<Value>) {}

  transform(value: unknown): Value {
    const parsed = this.schema.safeParse(value);
    if (!parsed.success) throw new BadRequestException();
    return parsed.data;
  }
}
