CREATE VIRTUAL TABLE `search_index` USING fts5(
	`title`, `body`,
	content='', contentless_delete=1, detail=column,
	tokenize='trigram case_sensitive 1'
);
--> statement-breakpoint
CREATE TRIGGER `search_entry_added` AFTER INSERT ON `search_entries` BEGIN
	INSERT INTO `search_index` (rowid, `title`, `body`) VALUES (new.`entry`, new.`title`, new.`body`);
END;
--> statement-breakpoint
CREATE TRIGGER `search_entry_removed` AFTER DELETE ON `search_entries` BEGIN
	DELETE FROM `search_index` WHERE rowid = old.`entry`;
END;
