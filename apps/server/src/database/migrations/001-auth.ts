export const authMigration = `
  create table accounts (
    account_id uuid primary key,
    email text not null unique,
    password_hash text not null,
    display_name text not null,
    language text not null,
    created_at timestamptz not null
  );

  create table sessions (
    token_hash text primary key,
    account_id uuid not null references accounts on delete cascade,
    created_at timestamptz not null
  );
  create index on sessions (account_id);

  create table verification_codes (
    email text not null,
    purpose text not null,
    code_hash text not null,
    attempt_count integer not null,
    expires_at timestamptz not null,
    primary key (email, purpose)
  );

  create table rate_limits (
    key_hash text primary key,
    attempt_count integer not null,
    expires_at timestamptz not null
  );
`;
