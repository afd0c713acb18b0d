-- Up Migration

-- The sessions of deleted accounts, without anything that identifies the account.
CREATE TABLE deleted_account_tokens (
  token_hash bytea PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

CREATE INDEX ON deleted_account_tokens (expires_at);

-- Down Migration

DROP TABLE deleted_account_tokens;
