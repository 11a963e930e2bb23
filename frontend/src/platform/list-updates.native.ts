/** A phone's lists already update on a timer. */
export function keepListsUpdating(): void {}
