export const syncMigration = `
  -- The foreign key is deferred because a new company's counter is locked before the company is inserted.
  create table change_counters (
    company_id uuid primary key references companies deferrable initially deferred,
    last_sequence bigint not null default 0
  );

  create table changes (
    scope_id text not null,
    sequence bigint not null,
    id uuid not null default gen_random_uuid(),
    record_type text not null,
    record_id uuid not null,
    subject_uid uuid,
    primary key (scope_id, sequence)
  );
  create index on changes (scope_id, record_type, sequence);
  create index on changes (scope_id, subject_uid, sequence) where subject_uid is not null;

  create table idempotency_keys (
    company_id uuid not null references companies,
    key uuid not null,
    primary key (company_id, key)
  );
`;
