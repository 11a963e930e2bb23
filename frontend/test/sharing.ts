import * as fc from 'fast-check';

export const ALTER_IDS = ['a', 'b', 'c', 'd', 'e', 'f'];
export const GROUP_IDS = ['g', 'h', 'i', 'j'];

// Weighted, so that most random systems show someone.
export const level = fc.constantFrom(
  'friends',
  'friends',
  'friends',
  'friends',
  'trusted',
  'private',
);

export const audience = fc.record({
  visibility: fc.constantFrom('full', 'full', 'basic', 'basic', 'none'),
  overrides: fc.record(
    {
      hiddenGroupIds: fc.subarray(GROUP_IDS, { maxLength: 1 }),
      hiddenAlterIds: fc.subarray(ALTER_IDS, { maxLength: 2 }),
    },
    { noNullPrototype: true },
  ),
});

const withIds = (
  ids: string[],
  more: (index: number) => fc.Arbitrary<object>,
) =>
  fc.tuple(
    ...ids.map((id, index) =>
      fc.tuple(level, more(index)).map(([privacyLevel, rest]) => ({
        id,
        name: id.toUpperCase(),
        privacyLevel,
        ...rest,
      })),
    ),
  );

/** Random alters, nested groups and two friends, as domain/visibility takes them. */
export const sharing = fc.record({
  alters: withIds(ALTER_IDS, () =>
    fc.record({
      friendName: fc.constant(''),
      color: fc.constantFrom('#112233', '#abcdef'),
    }),
  ),
  groups: withIds(GROUP_IDS, (index) =>
    fc.record({
      parentId: fc.constantFrom(null, ...GROUP_IDS.slice(0, index)),
    }),
  ),
  memberships: fc.subarray(
    ALTER_IDS.flatMap((alterId) =>
      GROUP_IDS.map((groupId) => ({ alterId, groupId })),
    ),
    { maxLength: 6 },
  ),
  friends: fc.tuple(
    ...['X', 'Y'].map((code) =>
      audience.map((rest) => ({ code, displayLabel: code, ...rest })),
    ),
  ),
});
