/** The length of a union of intervals, which must be added in order of their start. */
export class Coverage {
  total = 0;
  private until = -Infinity;

  add(start: number, end: number): void {
    if (end <= this.until) return;
    this.total += end - (start > this.until ? start : this.until);
    this.until = end;
  }
}
