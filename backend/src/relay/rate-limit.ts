import ipaddr from 'ipaddr.js';

/** Counts calls by key in fixed windows. Keys live in memory, and only until their window ends. */
export class RateLimit {
  private counts = new Map<string, number>();
  private windowEnd = 0;

  constructor(
    private readonly limit: number,
    private readonly windowMs: number,
  ) {}

  /** Counts a call. Returns 0 if it may go ahead, or else the seconds to wait. */
  take(key: string): number {
    const now = Date.now();
    if (now >= this.windowEnd) {
      this.windowEnd = now + this.windowMs;
      const counts = (this.counts = new Map());
      setTimeout(() => counts.clear(), this.windowMs).unref();
    }
    const count = (this.counts.get(key) ?? 0) + 1;
    this.counts.set(key, count);
    return count > this.limit ? Math.ceil((this.windowEnd - now) / 1000) : 0;
  }
}

/** One IPv6 subscriber has a whole /64 to pick addresses from. */
export function networkOf(address = ''): string {
  if (!ipaddr.isValid(address)) return '';
  const parsed = ipaddr.process(address);
  return parsed.toByteArray().slice(0, 8).join('.');
}
