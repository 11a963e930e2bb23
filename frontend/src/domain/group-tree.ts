export type GroupLink = { id: string; parentId: string | null };

/** The ids of a group and of everything nested under it. */
export function withSubgroups(
  groups: GroupLink[],
  rootId: string,
): Set<string> {
  const found = new Set([rootId]);
  // A Set's iterator also visits what is added on the way.
  for (const id of found) {
    for (const group of groups) if (group.parentId === id) found.add(group.id);
  }
  return found;
}
