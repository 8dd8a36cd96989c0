DROP TRIGGER `search_entry_added`;
--> statement-breakpoint
-- Two trailing spaces make every character the start of a trigram.
CREATE TRIGGER `search_entry_added` AFTER INSERT ON `search_entries` BEGIN
	INSERT INTO `search_index` (rowid, `title`, `body`) VALUES (new.`entry`, new.`title` || '  ', new.`body` || '  ');
END;
--> statement-breakpoint
INSERT INTO `search_index` (`search_index`) VALUES ('delete-all');
--> statement-breakpoint
INSERT INTO `search_index` (rowid, `title`, `body`)
SELECT `entry`, `title` || '  ', `body` || '  ' FROM `search_entries`;
--> statement-breakpoint
CREATE VIRTUAL TABLE `search_trigrams` USING fts5vocab('search_index', 'instance');
