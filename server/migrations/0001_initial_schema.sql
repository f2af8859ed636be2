CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE,
    password_hash text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE tokens (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX tokens_user_id_index ON tokens (user_id);

CREATE TABLE reset_codes (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    code_digest bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

-- Keyed by a digest of the address and not by user, so unknown addresses are throttled alike.
CREATE TABLE throttles (
    action text NOT NULL,
    email_digest bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 1,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (action, email_digest)
);

CREATE TABLE entitlements (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz
);

CREATE TABLE backups (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    revision uuid NOT NULL DEFAULT gen_random_uuid(),
    created_at timestamptz NOT NULL DEFAULT now(),
    schema_version integer NOT NULL,
    device_name text NOT NULL,
    song_count integer NOT NULL,
    playlist_count integer NOT NULL,
    size_bytes integer NOT NULL GENERATED ALWAYS AS (octet_length(payload)) STORED,
    -- Not jsonb, which rejects the \u0000 and lone surrogates that JSON.stringify emits.
    payload bytea COMPRESSION lz4 NOT NULL
);
