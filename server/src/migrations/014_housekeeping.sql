-- False until a private upload joins a record. Files from before this column are all kept.
ALTER TABLE files ADD COLUMN attached boolean NOT NULL DEFAULT true;
ALTER TABLE files ALTER COLUMN attached SET DEFAULT false;
CREATE INDEX files_unattached ON files (created_at) WHERE NOT attached AND NOT public;

CREATE INDEX products_position ON products (position);
