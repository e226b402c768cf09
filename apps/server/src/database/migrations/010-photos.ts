export const photosMigration = `
  create table photos (
    id uuid primary key,
    company_id uuid not null,
    project_id uuid not null,
    uid uuid not null,
    kind text not null check (kind in ('site', 'task', 'message')),
    day date not null,
    taken_at timestamptz not null,
    caption text,
    width_px integer not null,
    height_px integer not null,
    shapes jsonb not null,
    log_entry_id uuid,
    lat double precision,
    lng double precision,
    off_site_distance_m integer,
    is_signed boolean not null,
    deleted_at timestamptz,
    check (not is_signed or deleted_at is null),
    check (kind = 'site' or log_entry_id is null),
    unique (company_id, id),
    foreign key (company_id, project_id) references projects (company_id, id),
    foreign key (company_id, uid) references members (company_id, uid),
    foreign key (company_id, log_entry_id) references log_entries (company_id, id)
  );
  create index on photos (project_id, day);
  create index on photos (log_entry_id);
  create index on photos (deleted_at) where deleted_at is not null;

  -- It has no foreign key to photos, because a file can arrive before its record.
  create table photo_files (
    id uuid primary key,
    company_id uuid not null,
    project_id uuid not null,
    uid uuid not null,
    content_type text not null,
    foreign key (company_id, project_id) references projects (company_id, id),
    foreign key (company_id, uid) references members (company_id, uid)
  );
`;
