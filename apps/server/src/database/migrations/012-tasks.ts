export const tasksMigration = `
  create table tasks (
    id uuid primary key,
    company_id uuid not null,
    project_id uuid not null,
    title text not null,
    description text,
    assignee_uid uuid,
    due_date date,
    photo_id uuid,
    status text not null check (status in ('open', 'in_progress', 'done')),
    created_by uuid not null,
    created_at timestamptz not null,
    -- A reopened task keeps its last completion, so that an undo can restore it.
    done_at timestamptz,
    done_by uuid,
    check (status != 'done' or (done_at is not null and done_by is not null)),
    foreign key (company_id, project_id) references projects (company_id, id),
    foreign key (company_id, assignee_uid) references members (company_id, uid),
    foreign key (company_id, photo_id) references photos (company_id, id),
    foreign key (company_id, created_by) references members (company_id, uid),
    foreign key (company_id, done_by) references members (company_id, uid)
  );
  create index on tasks (company_id, project_id);
`;
