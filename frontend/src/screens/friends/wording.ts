/** "Ash", "Ash and Bo", "Ash, Bo, Cy, Di and 3 more". */
export function listNames(names: string[], max = 4): string {
  const parts =
    names.length > max + 1
      ? [...names.slice(0, max), `${names.length - max} more`]
      : names;
  return [parts.slice(0, -1).join(', '), ...parts.slice(-1)]
    .filter(Boolean)
    .join(' and ');
}
