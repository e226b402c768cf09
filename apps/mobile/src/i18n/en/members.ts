export const members = {
  roles: {
    owner: 'Owner',
    manager: 'Manager',
    worker: 'Worker',
  },
  count_one: '{{count}} person',
  count_other: '{{count}} people',
  nobody: 'Nobody',
  you: 'You',
  search: 'Search by name',
  noMatch: 'Nobody matches.',
};
