export const membersMigration = `
  create table members (
    uid uuid primary key,
    company_id uuid not null references companies,
    account_id uuid references accounts,
    display_name text not null,
    role text not null check (role in ('owner', 'manager', 'worker')),
    trade text,
    hourly_rate numeric(8, 2) check (hourly_rate >= 0),
    active boolean not null default true,
    invite_code text unique,
    last_synced_at timestamptz,
    unique (company_id, uid)
  );
  create index on members (account_id);
  create unique index members_one_active_per_account on members (account_id) where active;
`;
