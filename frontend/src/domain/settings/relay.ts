import { z } from 'zod';
import { setting } from './define';

export const relaySettings = {
  relayOn: setting('device', () => z.boolean(), false),
};
