CREATE TABLE jobs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  type text NOT NULL,
  address text NOT NULL,
  notes text NOT NULL DEFAULT '',
  product_id uuid REFERENCES products,
  status text NOT NULL DEFAULT 'requested',
  progress_pct int NOT NULL DEFAULT 0 CHECK (progress_pct BETWEEN 0 AND 100),
  quote_thb numeric(14, 2) CHECK (quote_thb > 0),
  order_id uuid,
  paid boolean NOT NULL DEFAULT false,
  staff_note text NOT NULL DEFAULT '',
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX jobs_by_user ON jobs (user_id, created_at, id);
CREATE INDEX jobs_by_status ON jobs (status, created_at, id);
CREATE INDEX jobs_by_time ON jobs (created_at, id);

CREATE TABLE milestones (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  job_id uuid NOT NULL REFERENCES jobs ON DELETE CASCADE,
  title text NOT NULL,
  place int NOT NULL,
  weight int NOT NULL CHECK (weight > 0),
  status text NOT NULL DEFAULT 'pending',
  day date,
  photo_ids uuid[] NOT NULL DEFAULT '{}',
  note text NOT NULL DEFAULT ''
);
CREATE INDEX milestones_by_job ON milestones (job_id, place);
