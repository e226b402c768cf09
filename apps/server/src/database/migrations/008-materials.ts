export const materialsMigration = `
  create table material_moves (
    id uuid primary key,
    company_id uuid not null,
    project_id uuid not null,
    name text not null,
    unit text not null,
    qty numeric(12, 3) not null check (qty > 0),
    direction text not null check (direction in ('in', 'used')),
    source text not null check (source in ('manual', 'log')),
    log_entry_id uuid,
    created_by uuid not null,
    day date not null,
    at timestamptz not null,
    check ((source = 'log') = (log_entry_id is not null)),
    foreign key (company_id, project_id) references projects (company_id, id),
    foreign key (company_id, log_entry_id) references log_entries (company_id, id),
    foreign key (company_id, created_by) references members (company_id, uid)
  );
  create index on material_moves (project_id, day);
  create index on material_moves (log_entry_id);
`;
