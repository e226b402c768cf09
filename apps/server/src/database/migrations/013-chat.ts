export const chatMigration = `
  create table messages (
    id uuid primary key,
    company_id uuid not null,
    project_id uuid not null,
    sequence integer not null,
    uid uuid not null,
    text text not null,
    photo_id uuid,
    sent_at timestamptz not null,
    check (text != '' or photo_id is not null),
    unique (project_id, sequence),
    foreign key (company_id, project_id) references projects (company_id, id),
    foreign key (company_id, uid) references members (company_id, uid),
    foreign key (company_id, photo_id) references photos (company_id, id)
  );
`;
