export const toolsMigration = `
  create table tools (
    id uuid primary key,
    company_id uuid not null references companies,
    name text not null,
    serial text,
    rented boolean not null,
    rental_end date,
    holder_uid uuid,
    project_id uuid,
    status text not null check (status in ('in_store', 'issued', 'lost')),
    archived boolean not null,
    move_count integer not null,
    check ((status = 'issued') = (holder_uid is not null)),
    check (rented or rental_end is null),
    check (not archived or holder_uid is null),
    unique (company_id, id),
    foreign key (company_id, holder_uid) references members (company_id, uid),
    foreign key (company_id, project_id) references projects (company_id, id)
  );

  create table tool_moves (
    id uuid primary key,
    company_id uuid not null,
    tool_id uuid not null,
    sequence integer not null,
    kind text not null check (kind in ('take', 'handover', 'return', 'lost', 'found', 'archive', 'restore')),
    from_uid uuid,
    to_uid uuid,
    by_uid uuid not null,
    at timestamptz not null,
    unique (tool_id, sequence),
    foreign key (company_id, tool_id) references tools (company_id, id),
    foreign key (company_id, from_uid) references members (company_id, uid),
    foreign key (company_id, to_uid) references members (company_id, uid),
    foreign key (company_id, by_uid) references members (company_id, uid)
  );
`;
