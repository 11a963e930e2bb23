import type { Db } from '../connection';
import { groupMembers, groups, type Group } from '../schema';

export const listGroups = (db: Db): Promise<Group[]> =>
  db.select().from(groups).orderBy(groups.name);

export const listMemberships = (
  db: Db,
): Promise<{ groupId: string; alterId: string }[]> =>
  db
    .select({ groupId: groupMembers.groupId, alterId: groupMembers.alterId })
    .from(groupMembers);
