-- A list holds choices and no prices, so it is priced afresh whenever it is opened.
CREATE TABLE material_lists (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  idea_id uuid NOT NULL REFERENCES ideas,
  name text NOT NULL,
  selection jsonb NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX material_lists_by_user ON material_lists (user_id, updated_at, id);

-- Worked out from each idea's model as a server starts.
CREATE TABLE idea_needs (
  idea_id uuid PRIMARY KEY REFERENCES ideas ON DELETE CASCADE,
  version text NOT NULL,
  needs text[] NOT NULL
);
