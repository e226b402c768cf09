export const projectDetailsMigration = `
  create table project_details (
    id uuid primary key,
    company_id uuid not null,
    client text,
    contractor text,
    site_manager text,
    supervisor text,
    designer text,
    permit text,
    cadastral_area text,
    parcels text,
    foreign key (company_id, id) references projects (company_id, id)
  );
`;
