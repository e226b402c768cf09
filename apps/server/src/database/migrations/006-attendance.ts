export const attendanceMigration = `
  create table shifts (
    id uuid primary key,
    company_id uuid not null,
    project_id uuid not null,
    project_name text not null,
    uid uuid not null,
    day date not null,
    status text not null check (status in ('open', 'closed', 'corrected', 'discarded')),
    in_at timestamptz not null,
    in_lat double precision,
    in_lng double precision,
    in_accuracy_m double precision,
    in_distance_m integer,
    in_on_site boolean not null,
    in_entered_by uuid,
    in_received_at timestamptz not null,
    out_at timestamptz,
    out_distance_m integer,
    out_on_site boolean,
    out_entered_by uuid,
    out_received_at timestamptz,
    break_min integer not null check (break_min >= 0),
    worked_min integer not null check (worked_min >= 0),
    overtime_min integer not null check (overtime_min between 0 and worked_min),
    flags text[] not null,
    corrections jsonb not null,
    rules jsonb not null,
    receipt_index bigint generated always as identity,
    check (status = 'discarded' or (status = 'open') = (out_at is null)),
    check (status <> 'discarded' or worked_min = 0),
    check (in_entered_by is null or not in_on_site),
    foreign key (company_id, in_entered_by) references members (company_id, uid),
    foreign key (company_id, out_entered_by) references members (company_id, uid),
    foreign key (company_id, project_id) references projects (company_id, id),
    foreign key (company_id, uid) references members (company_id, uid)
  );
  create index on shifts (uid, day);
  create index on shifts (uid) where status = 'open';
  create index on shifts (project_id, day);
  create index on shifts (company_id, day);

  -- Any further open shift of a member is stored with a flag that a manager resolves.
  create unique index shifts_one_open_per_member on shifts (uid)
    where status = 'open' and not flags && array['overlap', 'too_long'];

  create table absences (
    id uuid primary key,
    company_id uuid not null,
    uid uuid not null,
    kind text not null check (kind in ('leave', 'sickness', 'doctor', 'bad_weather')),
    "from" date not null,
    "to" date not null check ("to" >= "from"),
    note text,
    created_by uuid not null,
    foreign key (company_id, uid) references members (company_id, uid),
    foreign key (company_id, created_by) references members (company_id, uid)
  );
  create index on absences (company_id, "to");
`;
