CREATE TABLE `project_activity` (
	`projectId` text PRIMARY KEY NOT NULL,
	`activeAt` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `project_activity_in_order` ON `project_activity` (`activeAt`);--> statement-breakpoint
CREATE TABLE `search_entries` (
	`entry` integer PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`id` text NOT NULL,
	`title` text NOT NULL,
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `search_entries_id_unique` ON `search_entries` (`id`);--> statement-breakpoint
CREATE INDEX `search_entries_of_projects` ON `search_entries` (`entry`,`title`) WHERE kind = 'project';--> statement-breakpoint
CREATE TABLE `notes` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`writerId` text NOT NULL,
	`deletedAt` integer,
	`deletedWith` text,
	`projectId` text,
	`todoId` text,
	`isQuickNote` integer NOT NULL,
	`editedAt` integer NOT NULL,
	`conflictOf` text,
	`title` text NOT NULL,
	`seen` text NOT NULL,
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `notes_in_order` ON `notes` (`projectId`,`deletedAt`,`editedAt`,`todoId`);--> statement-breakpoint
CREATE INDEX `notes_of_todo` ON `notes` (`todoId`,`deletedAt`) WHERE todoId is not null;--> statement-breakpoint
CREATE INDEX `notes_deleted` ON `notes` (`deletedWith`,`deletedAt`) WHERE deletedAt is not null;--> statement-breakpoint
CREATE TABLE `positions` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`writerId` text NOT NULL,
	`deletedAt` integer,
	`sortIndex` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`writerId` text NOT NULL,
	`deletedAt` integer,
	`name` text NOT NULL,
	`color` text NOT NULL,
	`icon` text NOT NULL,
	`status` text NOT NULL,
	`sortIndex` integer NOT NULL,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `projects_in_order` ON `projects` (`deletedAt`,`status`,`sortIndex`,`id`);--> statement-breakpoint
CREATE TABLE `resources` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`writerId` text NOT NULL,
	`deletedAt` integer,
	`deletedWith` text,
	`projectId` text NOT NULL,
	`title` text NOT NULL,
	`kind` text NOT NULL,
	`createdAt` integer NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `resources_in_order` ON `resources` (`projectId`,`deletedAt`,`createdAt`);--> statement-breakpoint
CREATE INDEX `resources_deleted` ON `resources` (`deletedWith`,`deletedAt`) WHERE deletedAt is not null;--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`writerId` text NOT NULL,
	`deletedAt` integer,
	`projectId` text,
	`deletedProjectId` text,
	`todoId` text,
	`phase` text NOT NULL,
	`plannedSec` integer NOT NULL,
	`actualSec` integer NOT NULL,
	`startedAt` integer NOT NULL,
	`endedAt` integer NOT NULL,
	`day` text NOT NULL,
	`utcOffsetMin` integer NOT NULL,
	`completed` integer NOT NULL,
	`source` text NOT NULL,
	`note` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sessions_by_day` ON `sessions` (`day`,`deletedAt`,`phase`,`completed`,`actualSec`);--> statement-breakpoint
CREATE INDEX `sessions_of_project` ON `sessions` (`projectId`,`deletedAt`,`phase`,`startedAt`,`actualSec`);--> statement-breakpoint
CREATE INDEX `sessions_of_todo` ON `sessions` (`todoId`,`deletedAt`,`phase`,`actualSec`) WHERE todoId is not null;--> statement-breakpoint
CREATE INDEX `sessions_with_note` ON `sessions` (`projectId`,`deletedAt`,`startedAt`) WHERE note != '';--> statement-breakpoint
CREATE INDEX `sessions_deleted` ON `sessions` (`deletedAt`) WHERE deletedAt is not null;--> statement-breakpoint
CREATE INDEX `sessions_unlinked` ON `sessions` (`deletedProjectId`) WHERE deletedProjectId is not null;--> statement-breakpoint
CREATE TABLE `steps` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`writerId` text NOT NULL,
	`deletedAt` integer,
	`deletedWith` text,
	`todoId` text NOT NULL,
	`title` text NOT NULL,
	`done` integer NOT NULL,
	`sortIndex` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `steps_in_order` ON `steps` (`todoId`,`deletedAt`,`sortIndex`);--> statement-breakpoint
CREATE INDEX `steps_deleted` ON `steps` (`deletedWith`,`deletedAt`) WHERE deletedAt is not null;--> statement-breakpoint
CREATE TABLE `templates` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`writerId` text NOT NULL,
	`deletedAt` integer,
	`name` text NOT NULL,
	`todos` text NOT NULL,
	`notes` text NOT NULL,
	`resources` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `todos` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`writerId` text NOT NULL,
	`deletedAt` integer,
	`deletedWith` text,
	`projectId` text NOT NULL,
	`title` text NOT NULL,
	`done` integer NOT NULL,
	`dueDate` text,
	`repeat` text,
	`sortIndex` integer NOT NULL,
	`completedAt` integer
);
--> statement-breakpoint
CREATE INDEX `todos_in_order` ON `todos` (`projectId`,`deletedAt`,`done`,`sortIndex`,`id`);--> statement-breakpoint
CREATE INDEX `todos_done` ON `todos` (`projectId`,`completedAt`) WHERE deletedAt is null and done = 1;--> statement-breakpoint
CREATE INDEX `todos_due` ON `todos` (`done`,`dueDate`,`projectId`) WHERE deletedAt is null and dueDate is not null;--> statement-breakpoint
CREATE INDEX `todos_completed` ON `todos` (`completedAt`) WHERE completedAt is not null and dueDate is not null;--> statement-breakpoint
CREATE INDEX `todos_deleted` ON `todos` (`deletedWith`,`deletedAt`) WHERE deletedAt is not null;--> statement-breakpoint
CREATE TABLE `binding` (
	`storeId` text PRIMARY KEY NOT NULL,
	`cursor` text,
	`syncedAt` integer
);
--> statement-breakpoint
CREATE TABLE `set_aside` (
	`key` text PRIMARY KEY NOT NULL,
	`tag` text,
	`payload` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `unchecked` (
	`entry` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `versions` (
	`turn` integer PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`id` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`writerId` text NOT NULL,
	`deletedAt` integer,
	`deletedWith` text,
	`precedes` text,
	`unsent` integer NOT NULL,
	`purged` integer NOT NULL,
	`tag` text,
	`extra` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `versions_by_record` ON `versions` (`id`,`kind`);--> statement-breakpoint
CREATE INDEX `versions_unsent` ON `versions` (`unsent`) WHERE unsent = 1;--> statement-breakpoint
CREATE INDEX `versions_preceding` ON `versions` (`precedes`) WHERE precedes is not null;--> statement-breakpoint
CREATE INDEX `versions_to_purge` ON `versions` (`deletedAt`) WHERE deletedAt is not null and purged = 0;