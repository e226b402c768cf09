export const companyMigration = `
  create table companies (
    id uuid primary key,
    name text not null,
    ico text,
    address text,
    logo_url text,
    invite_code text not null unique,
    standard_day_minutes integer not null check (standard_day_minutes > 0),
    break_after_minutes integer not null check (break_after_minutes >= 0),
    break_minutes integer not null check (break_minutes >= 0),
    created_at timestamptz not null,
    closed_at timestamptz
  );
`;
