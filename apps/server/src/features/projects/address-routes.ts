import type { addressEndpoints } from '@logbook/domain';
import type { RouteHandlers } from '../../http/register-route';

export const addressRoutes: RouteHandlers<typeof addressEndpoints> = {
  findAddress: ({ geocoder }, position) => geocoder.findAddress(position),
  searchAddresses: async ({ geocoder }, { query }) => ({ matches: await geocoder.searchAddresses(query) }),
};
