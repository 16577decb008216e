-- Only what lists filter and sort by, so that counting a large library reads few pages.
CREATE TABLE ideas (
  id uuid PRIMARY KEY,
  place int NOT NULL,
  published boolean NOT NULL,
  category text NOT NULL,
  style text NOT NULL,
  titles text NOT NULL,
  area_m2 double precision NOT NULL,
  bedrooms int,
  bathrooms int,
  storeys int,
  parking int,
  features text[] NOT NULL,
  plot_width_m double precision,
  plot_depth_m double precision,
  plot_area_m2 double precision,
  cost_basic numeric(14, 2) NOT NULL,
  cost_standard numeric(14, 2) NOT NULL,
  cost_premium numeric(14, 2) NOT NULL
);
CREATE INDEX ideas_by_place ON ideas (place, id);
CREATE INDEX ideas_by_cost ON ideas (cost_basic, id);
CREATE INDEX ideas_by_area ON ideas (area_m2, id);
CREATE INDEX ideas_by_kind ON ideas (category, style, place, id);

CREATE TABLE idea_contents (
  id uuid PRIMARY KEY REFERENCES ideas,
  -- What the library gave, and what ops changed. An upgrade replaces only the first.
  shipped jsonb NOT NULL,
  edits jsonb NOT NULL,
  model json,
  fingerprint text,
  terms tsvector NOT NULL,
  -- A list's row as JSON, ready to send.
  card_en text NOT NULL,
  card_th text NOT NULL
);
ALTER TABLE idea_contents ALTER card_en SET STORAGE MAIN, ALTER card_th SET STORAGE MAIN;
CREATE INDEX idea_contents_by_term ON idea_contents USING gin (terms);

CREATE TABLE idea_boards (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  name text NOT NULL,
  note text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX idea_boards_by_user ON idea_boards (user_id, created_at, id);

CREATE TABLE saved_ideas (
  user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  idea_id uuid NOT NULL REFERENCES ideas,
  board_id uuid REFERENCES idea_boards ON DELETE SET NULL,
  note text NOT NULL DEFAULT '',
  saved_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  PRIMARY KEY (user_id, idea_id)
);
CREATE INDEX saved_ideas_by_time ON saved_ideas (user_id, saved_at, idea_id);
CREATE INDEX saved_ideas_by_board ON saved_ideas (board_id);
