CREATE TABLE `alters` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`name` text NOT NULL,
	`alias` text,
	`pronouns` text DEFAULT '' NOT NULL,
	`color` text DEFAULT '#7e8fb0' NOT NULL,
	`avatarAssetId` text,
	`badge` text,
	`role` text DEFAULT '' NOT NULL,
	`tags` text NOT NULL,
	`status` text DEFAULT 'active' NOT NULL,
	`pinned` integer DEFAULT false NOT NULL,
	`uiPresetId` text,
	`privacyLevel` text DEFAULT 'private' NOT NULL,
	`friendName` text DEFAULT '' NOT NULL,
	`createdAt` integer NOT NULL,
	`deletedAt` integer,
	`deletion` text,
	`description` text,
	FOREIGN KEY (`avatarAssetId`) REFERENCES `assets`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`uiPresetId`) REFERENCES `ui_presets`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE TABLE `binned_rows` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`alterId` text NOT NULL,
	`tableName` text NOT NULL,
	`columnName` text,
	`data` text NOT NULL,
	FOREIGN KEY (`alterId`) REFERENCES `alters`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `binned_rows_by_alter` ON `binned_rows` (`alterId`,`tableName`);--> statement-breakpoint
CREATE TABLE `lifecycle_events` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`alterId` text NOT NULL,
	`type` text NOT NULL,
	`relatedAlterIds` text NOT NULL,
	`date` integer NOT NULL,
	`note` text DEFAULT '' NOT NULL,
	FOREIGN KEY (`alterId`) REFERENCES `alters`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `lifecycle_events_by_alter` ON `lifecycle_events` (`alterId`);--> statement-breakpoint
CREATE TABLE `device_settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL,
	`updatedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `drafts` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL,
	`updatedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL,
	`updatedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`tableName` text NOT NULL,
	`key` text NOT NULL,
	`deletedAt` integer NOT NULL,
	PRIMARY KEY(`tableName`, `key`)
);
--> statement-breakpoint
CREATE TABLE `ui_presets` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`name` text NOT NULL,
	`theme` text NOT NULL,
	`accent` text NOT NULL,
	`textScale` real NOT NULL,
	`layout` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `asset_images` (
	`assetId` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`dataUri` text NOT NULL,
	FOREIGN KEY (`assetId`) REFERENCES `assets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `assets` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`name` text DEFAULT '' NOT NULL,
	`mime` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`tags` text NOT NULL,
	`createdAt` integer NOT NULL,
	`searchText` text DEFAULT '' NOT NULL,
	`thumbnail` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `assets_by_time` ON `assets` (`createdAt`,`id`);--> statement-breakpoint
CREATE TABLE `channels` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`name` text NOT NULL,
	`description` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE `chat_messages` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`authorAlterId` text,
	`body` text NOT NULL,
	`mentions` text NOT NULL,
	`createdAt` integer NOT NULL,
	`channelId` text NOT NULL,
	FOREIGN KEY (`authorAlterId`) REFERENCES `alters`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`channelId`) REFERENCES `channels`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `chat_messages_by_channel` ON `chat_messages` (`channelId`,`createdAt`,`id`);--> statement-breakpoint
CREATE INDEX `chat_messages_with_mentions` ON `chat_messages` (`createdAt`,`id`,`mentions`) WHERE "mentions" <> '[]';--> statement-breakpoint
CREATE TABLE `meetings` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`date` integer NOT NULL,
	`attendeeIds` text NOT NULL,
	`step` integer DEFAULT 0 NOT NULL,
	`postId` text,
	`agenda` text NOT NULL,
	`minutes` text,
	FOREIGN KEY (`postId`) REFERENCES `posts`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `meetings_by_time` ON `meetings` (`date`,`id`);--> statement-breakpoint
CREATE INDEX `meetings_by_post` ON `meetings` (`postId`);--> statement-breakpoint
CREATE TABLE `mention_alerts` (
	`alterId` text NOT NULL,
	`recordId` text NOT NULL,
	`isRaised` integer DEFAULT false NOT NULL,
	PRIMARY KEY(`alterId`, `recordId`),
	FOREIGN KEY (`alterId`) REFERENCES `alters`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `poll_votes` (
	`postId` text NOT NULL,
	`alterId` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`optionIndex` integer NOT NULL,
	`comment` text DEFAULT '' NOT NULL,
	PRIMARY KEY(`postId`, `alterId`),
	FOREIGN KEY (`postId`) REFERENCES `polls`(`postId`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`alterId`) REFERENCES `alters`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `polls` (
	`postId` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`options` text NOT NULL,
	`closesAt` integer,
	FOREIGN KEY (`postId`) REFERENCES `posts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `posts` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`authorAlterId` text,
	`body` text NOT NULL,
	`mentions` text NOT NULL,
	`createdAt` integer NOT NULL,
	`groupId` text,
	FOREIGN KEY (`authorAlterId`) REFERENCES `alters`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`groupId`) REFERENCES `groups`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `posts_by_board` ON `posts` (`groupId`,`createdAt`,`id`);--> statement-breakpoint
CREATE INDEX `posts_by_time` ON `posts` (`createdAt`,`id`);--> statement-breakpoint
CREATE INDEX `posts_with_mentions` ON `posts` (`createdAt`,`id`,`mentions`) WHERE "mentions" <> '[]';--> statement-breakpoint
CREATE TABLE `exercises` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`title` text NOT NULL,
	`type` text NOT NULL,
	`steps` text NOT NULL,
	`inhale` integer DEFAULT 0 NOT NULL,
	`hold` integer DEFAULT 0 NOT NULL,
	`exhale` integer DEFAULT 0 NOT NULL,
	`feelings` text NOT NULL,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `exercises_by_creation` ON `exercises` (`createdAt`,`id`);--> statement-breakpoint
CREATE TABLE `lesson_progress` (
	`lessonId` text PRIMARY KEY NOT NULL,
	`completedAt` integer,
	`reflection` text DEFAULT '' NOT NULL,
	`updatedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`title` text NOT NULL,
	`note` text DEFAULT '' NOT NULL,
	`listName` text DEFAULT '' NOT NULL,
	`due` integer,
	`allDay` integer DEFAULT false NOT NULL,
	`urgency` text DEFAULT 'normal' NOT NULL,
	`rrule` text,
	`reminderAt` integer,
	`reminderSeen` integer DEFAULT false NOT NULL,
	`done` integer DEFAULT false NOT NULL,
	`completedAt` integer,
	`authorAlterId` text,
	`createdAt` integer NOT NULL,
	FOREIGN KEY (`authorAlterId`) REFERENCES `alters`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `tasks_in_order` ON `tasks` (`done`,(case "urgency" when 'urgent' then 0 when 'high' then 1 when 'normal' then 2 else 3 end),("due" is null),`due`,`createdAt`);--> statement-breakpoint
CREATE INDEX `tasks_by_due` ON `tasks` (`due`,`done`);--> statement-breakpoint
CREATE INDEX `tasks_by_list` ON `tasks` (`listName`,`done`);--> statement-breakpoint
CREATE INDEX `tasks_by_completion` ON `tasks` (`done`,`completedAt`);--> statement-breakpoint
CREATE INDEX `tasks_by_creation` ON `tasks` (`createdAt`);--> statement-breakpoint
CREATE INDEX `tasks_by_reminder` ON `tasks` (`done`,`reminderSeen`,`reminderAt`);--> statement-breakpoint
CREATE TABLE `custom_fields` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`alterId` text,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`section` text DEFAULT '' NOT NULL,
	`position` integer DEFAULT 0 NOT NULL,
	`choices` text NOT NULL,
	FOREIGN KEY (`alterId`) REFERENCES `alters`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `field_values` (
	`alterId` text NOT NULL,
	`fieldId` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`value` text NOT NULL,
	PRIMARY KEY(`alterId`, `fieldId`),
	FOREIGN KEY (`alterId`) REFERENCES `alters`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`fieldId`) REFERENCES `custom_fields`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `friend_channels` (
	`code` text PRIMARY KEY NOT NULL,
	`keyPublic` text,
	`isBehind` integer DEFAULT false NOT NULL,
	`onRelay` text NOT NULL,
	`sentCounter` integer DEFAULT 0 NOT NULL,
	`readCounter` integer DEFAULT 0 NOT NULL,
	`status` text,
	`statusAt` integer,
	`helloNonce` text,
	`mustPairAgain` integer DEFAULT false NOT NULL,
	`hasWrongKey` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `friends` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`code` text NOT NULL,
	`displayLabel` text NOT NULL,
	`keyPublic` text,
	`fingerprint` text,
	`safetyNumberCompared` integer DEFAULT false NOT NULL,
	`visibility` text DEFAULT 'basic' NOT NULL,
	`overrides` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `relay_secrets` (
	`code` text PRIMARY KEY NOT NULL,
	`secret` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `front_notes` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`toAlterId` text,
	`authorAlterId` text,
	`frontAlterIds` text NOT NULL,
	`body` text NOT NULL,
	`createdAt` integer NOT NULL,
	`readAt` integer,
	FOREIGN KEY (`toAlterId`) REFERENCES `alters`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`authorAlterId`) REFERENCES `alters`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `front_notes_by_time` ON `front_notes` (`createdAt`,`id`);--> statement-breakpoint
CREATE INDEX `front_notes_unread` ON `front_notes` (`createdAt`) WHERE "readAt" is null;--> statement-breakpoint
CREATE TABLE `front_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`alterId` text,
	`stateId` text,
	`startAt` integer NOT NULL,
	`endAt` integer,
	`isPrimary` integer DEFAULT false NOT NULL,
	`level` text DEFAULT 'front' NOT NULL,
	`customStatus` text DEFAULT '' NOT NULL,
	`maybeAlterIds` text,
	FOREIGN KEY (`alterId`) REFERENCES `alters`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "ends_after_start" CHECK("endAt" is null or "endAt" >= "startAt"),
	CONSTRAINT "alter_or_state" CHECK(("alterId" is null) <> ("stateId" is null)),
	CONSTRAINT "primary_is_an_alter_in_front" CHECK("isPrimary" = 0 or ("alterId" is not null and "level" = 'front'))
);
--> statement-breakpoint
CREATE INDEX `front_sessions_by_start` ON `front_sessions` (`startAt`);--> statement-breakpoint
CREATE INDEX `front_sessions_by_end` ON `front_sessions` (`endAt`,`startAt`);--> statement-breakpoint
CREATE INDEX `front_sessions_by_alter` ON `front_sessions` (`alterId`,`startAt`);--> statement-breakpoint
CREATE INDEX `front_sessions_long` ON `front_sessions` (`endAt`,`startAt`) WHERE "endAt" - "startAt" > 86400000;--> statement-breakpoint
CREATE UNIQUE INDEX `front_sessions_one_open_primary` ON `front_sessions` (`isPrimary`) WHERE "endAt" is null and "isPrimary" = 1;--> statement-breakpoint
CREATE TABLE `front_states` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`name` text NOT NULL,
	`color` text DEFAULT '#7e8fb0' NOT NULL,
	`description` text DEFAULT '' NOT NULL,
	`archived` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `line_ups` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`name` text NOT NULL,
	`alterIds` text NOT NULL,
	`coconsciousAlterIds` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `switch_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`at` integer NOT NULL,
	`fromAlterIds` text NOT NULL,
	`toAlterIds` text NOT NULL,
	`triggered` integer DEFAULT false NOT NULL,
	`triggerText` text DEFAULT '' NOT NULL,
	`note` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `switch_logs_by_time` ON `switch_logs` (`at`,`id`);--> statement-breakpoint
CREATE TABLE `group_members` (
	`groupId` text NOT NULL,
	`alterId` text NOT NULL,
	`updatedAt` integer NOT NULL,
	PRIMARY KEY(`groupId`, `alterId`),
	FOREIGN KEY (`groupId`) REFERENCES `groups`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`alterId`) REFERENCES `alters`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `group_members_by_alter` ON `group_members` (`alterId`);--> statement-breakpoint
CREATE TABLE `groups` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`name` text NOT NULL,
	`kind` text DEFAULT 'group' NOT NULL,
	`parentId` text,
	`color` text DEFAULT '#7e8fb0' NOT NULL,
	`emoji` text DEFAULT '' NOT NULL,
	`description` text DEFAULT '' NOT NULL,
	`privacyLevel` text DEFAULT 'friends' NOT NULL,
	FOREIGN KEY (`parentId`) REFERENCES `groups`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE TABLE `journal_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`authorAlterId` text,
	`title` text DEFAULT '' NOT NULL,
	`tags` text NOT NULL,
	`mentions` text DEFAULT '[]' NOT NULL,
	`createdAt` integer NOT NULL,
	`searchText` text DEFAULT '' NOT NULL,
	`body` text NOT NULL,
	FOREIGN KEY (`authorAlterId`) REFERENCES `alters`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `journal_entries_by_time` ON `journal_entries` (`createdAt`,`id`);--> statement-breakpoint
CREATE INDEX `journal_entries_by_author` ON `journal_entries` (`authorAlterId`,`createdAt`);--> statement-breakpoint
CREATE INDEX `journal_entries_by_tags` ON `journal_entries` (`tags`);--> statement-breakpoint
CREATE INDEX `journal_entries_with_mentions` ON `journal_entries` (`createdAt`,`id`,`mentions`) WHERE "mentions" <> '[]';--> statement-breakpoint
CREATE TABLE `map_edges` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`layerId` text NOT NULL,
	`fromNodeId` text NOT NULL,
	`toNodeId` text NOT NULL,
	`label` text DEFAULT '' NOT NULL,
	FOREIGN KEY (`layerId`) REFERENCES `map_layers`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`fromNodeId`) REFERENCES `map_nodes`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`toNodeId`) REFERENCES `map_nodes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `map_edges_by_layer` ON `map_edges` (`layerId`);--> statement-breakpoint
CREATE INDEX `map_edges_by_source` ON `map_edges` (`fromNodeId`);--> statement-breakpoint
CREATE INDEX `map_edges_by_target` ON `map_edges` (`toNodeId`);--> statement-breakpoint
CREATE TABLE `map_layers` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`name` text NOT NULL,
	`parentLayerId` text,
	FOREIGN KEY (`parentLayerId`) REFERENCES `map_layers`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE TABLE `map_nodes` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`layerId` text NOT NULL,
	`kind` text NOT NULL,
	`alterId` text,
	`assetId` text,
	`label` text DEFAULT '' NOT NULL,
	`x` real NOT NULL,
	`y` real NOT NULL,
	`linkedLayerId` text,
	FOREIGN KEY (`layerId`) REFERENCES `map_layers`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`alterId`) REFERENCES `alters`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`assetId`) REFERENCES `assets`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`linkedLayerId`) REFERENCES `map_layers`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `map_nodes_by_layer` ON `map_nodes` (`layerId`);--> statement-breakpoint
CREATE INDEX `map_nodes_by_alter` ON `map_nodes` (`alterId`);--> statement-breakpoint
CREATE TABLE `external_people` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`name` text NOT NULL,
	`sortKey` text DEFAULT '' NOT NULL,
	`relation` text DEFAULT '' NOT NULL,
	`notes` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `external_people_by_name` ON `external_people` (`sortKey`,`id`);--> statement-breakpoint
CREATE TABLE `profile_blocks` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`alterId` text NOT NULL,
	`position` integer NOT NULL,
	`block` text NOT NULL,
	FOREIGN KEY (`alterId`) REFERENCES `alters`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `profile_blocks_by_alter` ON `profile_blocks` (`alterId`);--> statement-breakpoint
CREATE TABLE `profiles` (
	`alterId` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`look` text NOT NULL,
	FOREIGN KEY (`alterId`) REFERENCES `alters`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `saved_looks` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`name` text NOT NULL,
	`look` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `check_ins` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`at` integer NOT NULL,
	`frontAlterIds` text NOT NULL,
	`mood` integer NOT NULL,
	`note` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `check_ins_by_time` ON `check_ins` (`at`,`id`);--> statement-breakpoint
CREATE TABLE `tracker_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`itemId` text NOT NULL,
	`alterId` text,
	`at` integer NOT NULL,
	`intensity` integer,
	`note` text DEFAULT '' NOT NULL,
	FOREIGN KEY (`alterId`) REFERENCES `alters`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `tracker_entries_by_time` ON `tracker_entries` (`at`,`id`);--> statement-breakpoint
CREATE INDEX `tracker_entries_by_alter` ON `tracker_entries` (`alterId`,`at`);--> statement-breakpoint
CREATE TABLE `tracker_items` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`kind` text NOT NULL,
	`name` text NOT NULL,
	`distressing` integer DEFAULT false NOT NULL,
	`archived` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `import_baselines` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`fingerprints` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `merged_alters` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`keptId` text NOT NULL,
	FOREIGN KEY (`keptId`) REFERENCES `alters`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `replaced_pieces` (
	`position` integer PRIMARY KEY NOT NULL,
	`schemaVersion` integer NOT NULL,
	`piece` text NOT NULL
);
