/** `importAddressRegister` replaces this table with an indexed one; an empty table needs no index. */
export const addressesMigration = `
  create table addresses (
    address text not null,
    town text not null,
    district text not null,
    lat double precision not null,
    lng double precision not null,
    words tsvector not null
  );
`;
