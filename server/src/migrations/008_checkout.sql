CREATE TABLE delivery_rules (
  zone text PRIMARY KEY,
  position integer GENERATED ALWAYS AS IDENTITY,
  base_fee_thb numeric(14, 2) NOT NULL DEFAULT 0 CHECK (base_fee_thb >= 0),
  included_kg integer NOT NULL DEFAULT 0 CHECK (included_kg >= 0),
  per_100_kg_thb numeric(14, 2) NOT NULL DEFAULT 0 CHECK (per_100_kg_thb >= 0),
  free_from_thb numeric(14, 2),
  lead_days integer NOT NULL CHECK (lead_days >= 0)
);
INSERT INTO delivery_rules (zone, lead_days)
VALUES ('bangkok', 2), ('central', 3), ('east', 3), ('northeast', 4), ('north', 4), ('south', 5);

CREATE TABLE addresses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  label text NOT NULL,
  recipient text NOT NULL,
  phone text NOT NULL,
  line text NOT NULL,
  subdistrict text NOT NULL,
  district text NOT NULL,
  province text NOT NULL,
  postcode text NOT NULL CHECK (postcode ~ '^\d{5}$'),
  note text NOT NULL,
  zone text NOT NULL REFERENCES delivery_rules,
  -- The highest is the default, so that there is always exactly one. It is the time of being
  -- chosen, or minus the time of being added.
  preference numeric NOT NULL
);
CREATE INDEX addresses_by_user ON addresses (user_id, preference, id);

CREATE TABLE cart_items (
  user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  product_id uuid NOT NULL REFERENCES products ON DELETE CASCADE,
  qty integer NOT NULL CONSTRAINT cart_items_qty CHECK (qty BETWEEN 1 AND 100000),
  seen_price_thb numeric(14, 2) NOT NULL,
  saved_for_later boolean NOT NULL DEFAULT false,
  added_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, product_id)
);

CREATE SEQUENCE receipt_numbers;

CREATE TABLE orders (
  id uuid PRIMARY KEY,
  number bigint GENERATED ALWAYS AS IDENTITY (START 100001) UNIQUE,
  user_id uuid REFERENCES accounts ON DELETE SET NULL,
  kind text NOT NULL CHECK (kind IN ('cart', 'job', 'design')),
  work_id uuid CHECK ((work_id IS NULL) = (kind = 'cart')),
  status text NOT NULL DEFAULT 'pending_payment'
    CHECK (status IN ('pending_payment', 'paid', 'shipped', 'delivered', 'cancelled', 'refunded')),
  -- Copies, which later changes to a product or an address leave alone.
  items jsonb NOT NULL,
  address_id uuid,
  address jsonb,
  delivery_day date,
  tax_invoice jsonb,

  subtotal_thb numeric(14, 2) NOT NULL CHECK (subtotal_thb > 0),
  delivery_thb numeric(14, 2) NOT NULL CHECK (delivery_thb >= 0),
  points_used bigint NOT NULL CHECK (points_used BETWEEN 0 AND subtotal_thb / 2),
  pay_thb numeric(14, 2) NOT NULL CHECK (pay_thb = subtotal_thb + delivery_thb - points_used),
  vat_rate_pct numeric(4, 2) NOT NULL,
  points_awarded boolean NOT NULL DEFAULT false,

  -- The order's id is the key of its one charge, however often that is tried.
  payment_state text NOT NULL DEFAULT 'not_charged',
  charge_tries integer NOT NULL DEFAULT 0,
  charge_started_at timestamptz,
  card jsonb,
  confirm_url text,
  decline_reason text,
  payment_ref text,
  paid_at timestamptz,
  receipt_number bigint,
  refund_state text CHECK (refund_state IS NULL OR payment_state = 'paid'),
  refund_failures integer NOT NULL DEFAULT 0,
  -- When to ask the gateway again about an unsettled charge or refund.
  follow_up_at timestamptz,

  cancel_reason text,
  carrier text,
  tracking_number text,
  timeline jsonb NOT NULL,
  expires_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK (status IN ('pending_payment', 'cancelled') OR payment_state = 'paid')
);
CREATE INDEX orders_by_user ON orders (user_id, number);
CREATE INDEX orders_by_status ON orders (status, number);
CREATE UNIQUE INDEX orders_one_unpaid ON orders (user_id, work_id) NULLS NOT DISTINCT
  WHERE status = 'pending_payment';
CREATE INDEX orders_to_follow_up ON orders (follow_up_at) WHERE follow_up_at IS NOT NULL;
CREATE INDEX orders_refund_pending ON orders (number) WHERE refund_state = 'pending';
CREATE INDEX orders_tax_invoice ON orders (number) WHERE tax_invoice IS NOT NULL;

-- A deleted account's orders stay for the books, without the person.
CREATE FUNCTION forget_buyer() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.address_id = NULL;
  NEW.address = NULL;
  NEW.tax_invoice = NULL;
  NEW.card = NULL;
  NEW.tracking_number = NULL;
  RETURN NEW;
END $$;
CREATE TRIGGER orders_buyer_left BEFORE UPDATE OF user_id ON orders FOR EACH ROW
  WHEN (NEW.user_id IS NULL) EXECUTE FUNCTION forget_buyer();

CREATE TABLE points_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  delta bigint NOT NULL,
  reason text NOT NULL CHECK (reason IN ('purchase', 'redeem_order', 'redeem_reward', 'reversal')),
  ref_id uuid NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX points_by_user ON points_entries (user_id, position);
CREATE UNIQUE INDEX points_one_credit_an_order ON points_entries (ref_id) WHERE reason = 'purchase';

-- Confirmation e-mails not yet accepted by the mail server.
CREATE TABLE mail_outbox (
  order_id uuid PRIMARY KEY REFERENCES orders,
  tries integer NOT NULL DEFAULT 0,
  send_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX mail_outbox_due ON mail_outbox (send_at);
