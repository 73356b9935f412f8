CREATE TABLE rate_cache (
  base text NOT NULL,
  quote text NOT NULL,
  rate numeric NOT NULL CHECK (rate > 0),
  rate_date date NOT NULL,
  fetched_at timestamptz NOT NULL,
  PRIMARY KEY (base, quote)
);
