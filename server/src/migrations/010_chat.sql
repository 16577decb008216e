CREATE TABLE available_advisors (
  user_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  since timestamptz NOT NULL DEFAULT clock_timestamp()
);

CREATE TABLE threads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  advisor_id uuid REFERENCES accounts ON DELETE SET NULL,
  topic text NOT NULL,
  status text NOT NULL DEFAULT 'open',
  last_seq int NOT NULL DEFAULT 0,
  last_message jsonb,
  last_message_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  owner_unread int NOT NULL DEFAULT 0,
  advisor_unread int NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX threads_by_user ON threads (user_id, last_message_at, id);
CREATE INDEX threads_by_advisor ON threads (advisor_id, status, last_message_at, id);
CREATE INDEX threads_waiting ON threads (created_at, id) WHERE advisor_id IS NULL AND status = 'open';

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
  seq int NOT NULL,
  sender_id uuid REFERENCES accounts ON DELETE SET NULL,
  client_id text NOT NULL,
  text text NOT NULL,
  photo_id uuid,
  estimate_lines jsonb,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  UNIQUE (thread_id, seq),
  UNIQUE (sender_id, thread_id, client_id)
);
