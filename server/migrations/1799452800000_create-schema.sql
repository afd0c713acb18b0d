-- Up Migration

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  password_hash text
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

CREATE INDEX ON sessions (account_id);
CREATE INDEX ON sessions (expires_at);

-- No foreign key: an account is created only when its first code is verified.
CREATE TABLE email_codes (
  email text NOT NULL,
  purpose text NOT NULL CHECK (purpose IN ('signIn', 'deletion')),
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (email, purpose)
);

-- Down Migration

DROP TABLE email_codes, sessions, accounts;
