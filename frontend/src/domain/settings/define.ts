import type { ZodType } from 'zod';

export type SettingDefinition<Value> = {
  /** A function, so that start-up does not load zod. */
  schema: () => ZodType<Value>;
  fallback: Value;
  /** `data` travels in backups. `device` stays here, and no restore changes it. */
  scope: 'data' | 'device';
};

export const setting = <Value>(
  scope: SettingDefinition<Value>['scope'],
  schema: () => ZodType<Value>,
  fallback: NoInfer<Value>,
): SettingDefinition<Value> => ({ scope, schema, fallback });
