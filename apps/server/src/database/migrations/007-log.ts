export const logMigration = `
  create table log_entries (
    id uuid primary key,
    revision_id uuid not null,
    company_id uuid not null,
    project_id uuid not null,
    day date not null,
    author_uid uuid not null,
    raw_transcript text not null,
    formal_text text not null,
    materials jsonb not null,
    machines text[] not null,
    weather jsonb,
    lat double precision,
    lng double precision,
    address text,
    is_off_site boolean not null,
    status text not null check (status = 'saved'),
    created_at timestamptz not null,
    edited_at timestamptz,
    edited_by uuid,
    is_deleted boolean not null,
    visitor jsonb,
    check (visitor is null or edited_at is null),
    unique (company_id, id),
    foreign key (company_id, project_id) references projects (company_id, id),
    foreign key (company_id, edited_by) references members (company_id, uid),
    foreign key (company_id, author_uid) references members (company_id, uid)
  );
  create index on log_entries (project_id, day);

  create table log_entry_revisions (
    id uuid primary key,
    company_id uuid not null,
    log_entry_id uuid not null,
    created_by uuid not null,
    content jsonb not null,
    recorded_at timestamptz not null,
    received_at timestamptz not null,
    receipt_index bigint generated always as identity,
    foreign key (company_id, log_entry_id) references log_entries (company_id, id),
    foreign key (company_id, created_by) references members (company_id, uid)
  );
  create index on log_entry_revisions (log_entry_id);
`;
