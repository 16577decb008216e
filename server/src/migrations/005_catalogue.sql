-- No index names stock or held, so a sale rewrites one narrow row in its own page.
CREATE TABLE products (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position integer GENERATED ALWAYS AS IDENTITY,
  sku text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('material', 'service')),
  category text NOT NULL,
  name_en text,
  name_th text,
  brand text,
  family text,
  unit text NOT NULL,
  price_thb numeric(14, 2) NOT NULL CHECK (price_thb > 0),
  -- On hand. Buyers see this less what open orders hold.
  stock integer NOT NULL DEFAULT 0 CHECK (stock >= 0),
  held integer NOT NULL DEFAULT 0 CHECK (held >= 0),
  weight_kg numeric(10, 3) CHECK (weight_kg >= 0),
  specs jsonb NOT NULL DEFAULT '{}',
  pictures jsonb NOT NULL DEFAULT '[]',
  active boolean NOT NULL DEFAULT true,
  CHECK (name_en IS NOT NULL OR name_th IS NOT NULL)
) WITH (fillfactor = 85);

CREATE UNIQUE INDEX products_sku ON products (lower(sku));
CREATE INDEX products_family ON products (family, position) WHERE family IS NOT NULL;

-- The tables below are worked out from products, in the transaction that changes one. Products
-- are never deleted, and a foreign key would keep them locked against sales for a whole import.

CREATE TABLE product_index (version text NOT NULL);
INSERT INTO product_index VALUES ('');

-- A list's row as JSON, complete up to its stock.
CREATE TABLE product_cards (
  product_id uuid PRIMARY KEY,
  card_en text NOT NULL,
  card_th text NOT NULL
) WITH (toast_tuple_target = 8160);

-- What browsing and searching need to know of each product on sale.
CREATE TABLE product_listings (
  product_id uuid PRIMARY KEY,
  -- The first of each family, then the second of each, so that a page has variety.
  position bigint NOT NULL,
  price_band smallint NOT NULL,
  in_stock boolean NOT NULL,
  kind text NOT NULL,
  category text NOT NULL,
  brand text NOT NULL,
  price_thb numeric(14, 2) NOT NULL,
  comparable_order numeric(16, 2) NOT NULL,
  spec_facets text[] NOT NULL,
  terms tsvector NOT NULL
) WITH (toast_tuple_target = 8160);

CREATE INDEX product_listings_terms ON product_listings USING gin (terms);
CREATE INDEX product_listings_position ON product_listings (position);
CREATE INDEX product_listings_price ON product_listings (price_thb, position);
CREATE INDEX product_listings_comparable ON product_listings (comparable_order, position);
CREATE INDEX product_listings_services ON product_listings (position) WHERE kind = 'service';
CREATE INDEX product_listings_category ON product_listings (category, position);
CREATE INDEX product_listings_category_price ON product_listings (category, price_thb, position);
CREATE INDEX product_listings_category_comparable
  ON product_listings (category, comparable_order, position);

CREATE FUNCTION mark_listing_stock() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE product_listings SET in_stock = NEW.stock > NEW.held WHERE product_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER products_sold_out AFTER UPDATE OF stock, held ON products FOR EACH ROW
  WHEN (NEW.kind = 'material' AND (OLD.stock > OLD.held) <> (NEW.stock > NEW.held))
  EXECUTE FUNCTION mark_listing_stock();

CREATE TABLE product_shelves (
  kind text NOT NULL,
  category text NOT NULL,
  total integer NOT NULL,
  picture jsonb,
  PRIMARY KEY (kind, category)
);

-- The spellings that a failed search is corrected towards.
CREATE TABLE product_words (word text PRIMARY KEY);

-- Which products can meet a need, how much of it one pack meets, and at what cost a measure.
CREATE TABLE product_needs (
  product_id uuid NOT NULL,
  position integer NOT NULL,
  need text NOT NULL,
  reach numeric NOT NULL,
  rate_thb numeric NOT NULL,
  PRIMARY KEY (product_id, need)
);

CREATE INDEX product_needs_rate ON product_needs (need, rate_thb, position);

CREATE TABLE need_tiers (
  need text NOT NULL,
  tier smallint NOT NULL,
  rate_thb numeric NOT NULL,
  PRIMARY KEY (need, tier)
);
