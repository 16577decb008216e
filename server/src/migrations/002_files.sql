-- A file without an owner is a public picture whose uploader has left, or awaits removal.
CREATE TABLE files (
  id uuid PRIMARY KEY,
  owner_id uuid REFERENCES accounts ON DELETE SET NULL,
  public boolean NOT NULL,
  name text NOT NULL,
  media_type text NOT NULL,
  thumbhash text,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX files_by_owner ON files (owner_id);

-- Made at random for each installation and shared by its servers, so there is no default secret.
CREATE TABLE secrets (
  name text PRIMARY KEY,
  value text NOT NULL
);
INSERT INTO secrets VALUES ('links', gen_random_uuid()::text || gen_random_uuid()::text);
