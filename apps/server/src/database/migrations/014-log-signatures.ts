export const logSignaturesMigration = `
  create table day_signatures (
    id uuid primary key,
    company_id uuid not null,
    project_id uuid not null,
    day date not null,
    signer_role text not null check (signer_role in ('manager', 'supervisor')),
    signer_name text not null,
    created_by uuid not null,
    signed_at timestamptz not null,
    received_at timestamptz not null,
    receipt_index integer not null,
    strokes jsonb not null,
    revision_ids uuid[] not null,
    photo_ids uuid[] not null,
    summary jsonb not null,
    refused_item_count integer not null,
    check (signer_role = 'manager' or receipt_index > 0),
    unique (project_id, day, receipt_index),
    foreign key (company_id, project_id) references projects (company_id, id),
    foreign key (company_id, created_by) references members (company_id, uid)
  );
`;
