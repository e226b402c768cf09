export const projectsMigration = `
  create table projects (
    id uuid primary key,
    company_id uuid not null references companies,
    name text not null,
    client text,
    address text not null,
    lat double precision not null,
    lng double precision not null,
    radius_m integer not null check (radius_m > 0),
    start_date date not null,
    status text not null check (status in ('active', 'closed')),
    closed_at timestamptz,
    deleted_at timestamptz,
    check (deleted_at is null or status = 'closed'),
    check ((status = 'closed') = (closed_at is not null)),
    unique (company_id, id)
  );

  create table project_members (
    company_id uuid not null,
    project_id uuid not null,
    uid uuid not null,
    removed_at timestamptz,
    primary key (project_id, uid),
    foreign key (company_id, project_id) references projects (company_id, id),
    foreign key (company_id, uid) references members (company_id, uid)
  );
`;
