CREATE TABLE rates (
  job_type text NOT NULL,
  tier text NOT NULL,
  rate_per_m2_thb numeric(14, 2) NOT NULL CHECK (rate_per_m2_thb > 0),
  PRIMARY KEY (job_type, tier)
);
INSERT INTO rates VALUES
  ('new_build', 'basic', 10000), ('new_build', 'standard', 12000), ('new_build', 'premium', 18000),
  ('extension', 'basic', 9000), ('extension', 'standard', 12500), ('extension', 'premium', 17000),
  ('renovation', 'basic', 4500), ('renovation', 'standard', 8000), ('renovation', 'premium', 13000),
  ('repair', 'basic', 1500), ('repair', 'standard', 3000), ('repair', 'premium', 5500);

-- Phones choose the ids, so each is unique only within its account.
CREATE TABLE budget_plans (
  user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  job_type text,
  area_m2 double precision,
  tier text,
  rate_per_m2_thb numeric(14, 2),
  lines jsonb NOT NULL,
  contingency_pct double precision NOT NULL,
  total_thb numeric(14, 2) NOT NULL,
  -- Newest first.
  revisions uuid[] NOT NULL,
  -- The row stays, so that another phone's unchanged copy does not bring the plan back.
  deleted boolean NOT NULL DEFAULT false,
  updated_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  PRIMARY KEY (user_id, id),
  CHECK (num_nulls(job_type, area_m2, tier, rate_per_m2_thb) IN (0, 4))
);
CREATE INDEX budget_plans_by_time ON budget_plans (user_id, updated_at, id) WHERE NOT deleted;
