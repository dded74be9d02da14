CREATE VIRTUAL TABLE search_index USING fts5(
	title_words, transcript_words, content = 'search_documents', content_rowid = 'id', tokenize = 'trigram'
);
--> statement-breakpoint
CREATE TRIGGER search_documents_insert AFTER INSERT ON search_documents BEGIN
	INSERT INTO search_index (rowid, title_words, transcript_words)
	VALUES (new.id, new.title_words, new.transcript_words);
END;
--> statement-breakpoint
CREATE TRIGGER search_documents_delete AFTER DELETE ON search_documents BEGIN
	INSERT INTO search_index (search_index, rowid, title_words, transcript_words)
	VALUES ('delete', old.id, old.title_words, old.transcript_words);
END;
--> statement-breakpoint
CREATE TRIGGER search_documents_update AFTER UPDATE ON search_documents BEGIN
	INSERT INTO search_index (search_index, rowid, title_words, transcript_words)
	VALUES ('delete', old.id, old.title_words, old.transcript_words);
	INSERT INTO search_index (rowid, title_words, transcript_words)
	VALUES (new.id, new.title_words, new.transcript_words);
END;
