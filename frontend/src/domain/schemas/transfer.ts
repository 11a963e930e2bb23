import { z } from 'zod';

/** A fingerprint for each column, so that an old name is not kept anywhere. */
export const baselineSchema = z.record(z.string(), z.string());
