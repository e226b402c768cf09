export const alertsMigration = `
  create table push_tokens (
    token text primary key,
    service text not null check (service in ('apns', 'fcm')),
    language text not null,
    session_token_hash text not null references sessions on delete cascade
  );
  create index on push_tokens (session_token_hash);
`;
