CREATE TABLE rewards (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name_en text NOT NULL,
  name_th text NOT NULL,
  cost_points int NOT NULL CHECK (cost_points > 0),
  stock int NOT NULL CHECK (stock >= 0),
  active boolean NOT NULL DEFAULT true,
  pictures jsonb NOT NULL DEFAULT '[]'
);
CREATE INDEX rewards_by_cost ON rewards (cost_points, id);

CREATE TABLE redemptions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  reward_id uuid NOT NULL REFERENCES rewards,
  name_en text NOT NULL,
  name_th text NOT NULL,
  cost_points int NOT NULL,
  status text NOT NULL DEFAULT 'waiting',
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX redemptions_by_user ON redemptions (user_id, created_at, id);
CREATE INDEX redemptions_by_status ON redemptions (status, created_at, id);
CREATE INDEX redemptions_by_time ON redemptions (created_at, id);
