CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  google_sub text NOT NULL UNIQUE,
  -- Null unless the provider has verified the address.
  email text,
  role text NOT NULL DEFAULT 'homeowner' CHECK (role IN ('homeowner', 'advisor', 'designer', 'ops')),
  display_name text NOT NULL,
  phone text NOT NULL,
  language text NOT NULL DEFAULT 'en' CHECK (language IN ('en', 'th')),
  notify_prefs jsonb NOT NULL
    DEFAULT '{"chat": true, "orders": true, "loan": true, "project": true, "promotions": true}',
  points_balance bigint NOT NULL DEFAULT 0 CHECK (points_balance >= 0),
  -- Reversed points that the balance could not cover. They come out of the next credit.
  points_owed bigint NOT NULL DEFAULT 0 CHECK (points_owed >= 0),
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX accounts_by_email ON accounts (email);
CREATE INDEX accounts_by_staff_role ON accounts (role) WHERE role <> 'homeowner';

-- Roles that wait for their holder's first sign-in.
CREATE TABLE staff_grants (
  email text PRIMARY KEY,
  role text NOT NULL
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  route text NOT NULL,
  key text NOT NULL,
  request_hash text NOT NULL,
  reply json,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, route, key)
);
