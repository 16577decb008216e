CREATE TABLE design_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  idea_id uuid REFERENCES ideas,
  scope text NOT NULL,
  size_m2 double precision NOT NULL,
  household_size int NOT NULL,
  notes text NOT NULL DEFAULT '',
  photo_ids uuid[] NOT NULL DEFAULT '{}',
  status text NOT NULL DEFAULT 'submitted',
  designer_id uuid REFERENCES accounts ON DELETE SET NULL,
  quote_thb numeric(14, 2) CHECK (quote_thb > 0),
  quote_days int,
  deliverable_ids uuid[] NOT NULL DEFAULT '{}',
  order_id uuid,
  finished boolean GENERATED ALWAYS AS (status IN ('delivered', 'cancelled')) STORED,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX design_requests_by_user ON design_requests (user_id, created_at, id);
CREATE INDEX design_requests_by_designer ON design_requests (designer_id, finished, created_at, id);
CREATE INDEX design_requests_waiting ON design_requests (created_at, id)
  WHERE designer_id IS NULL AND NOT finished;
