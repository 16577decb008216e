CREATE TABLE loans (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  purpose text NOT NULL,
  amount_thb numeric(14, 2) NOT NULL,
  term_months int NOT NULL,
  monthly_income_thb numeric(14, 2) NOT NULL,
  employment text NOT NULL,
  doc_ids uuid[] NOT NULL,
  status text NOT NULL DEFAULT 'submitted',
  staff_note text NOT NULL DEFAULT '',
  history jsonb NOT NULL DEFAULT '[]',
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  updated_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE UNIQUE INDEX one_open_loan ON loans (user_id) WHERE status NOT IN ('rejected', 'disbursed');
CREATE INDEX loans_by_user ON loans (user_id, created_at, id);
CREATE INDEX loans_by_status ON loans (status, created_at, id);
CREATE INDEX loans_by_time ON loans (created_at, id);
