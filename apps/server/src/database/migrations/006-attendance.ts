export const attendanceMigration = `
  create table shifts (
    id uuid primary key,
    company_id uuid not null,
    project_id uuid not null,
    project_name text not null,
    uid uuid not null,
    day date not null,
    status text not null check (status in ('open', 'closed', 'corrected')),
    in_at timestamptz not null,
    in_lat double precision,
    in_lng double precision,
    in_accuracy_m double precision,
    in_distance_m integer,
    in_on_site boolean not null,
    in_received_at timestamptz not null,
    out_at timestamptz,
    out_distance_m integer,
    out_on_site boolean,
    out_received_at timestamptz,
    break_min integer not null check (break_min >= 0),
    worked_min integer not null check (worked_min >= 0),
    overtime_min integer not null check (overtime_min between 0 and worked_min),
    flags text[] not null,
    rules jsonb not null,
    receipt_index bigint generated always as identity,
    check ((status = 'open') = (out_at is null)),
    foreign key (company_id, project_id) references projects (company_id, id),
    foreign key (company_id, uid) references members (company_id, uid)
  );
  create index on shifts (uid, day);
  create index on shifts (uid) where status = 'open';
  create index on shifts (project_id, day);

  -- Any further open shift of a member is stored with a flag that a manager resolves.
  create unique index shifts_one_open_per_member on shifts (uid)
    where status = 'open' and not flags && array['overlap', 'too_long'];
`;
