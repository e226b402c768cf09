import { alertEndpoints } from '../alerts/alert-api';
import { accountEndpoints } from '../auth/account-api';
import { authEndpoints } from '../auth/auth-api';
import { companyEndpoints } from '../company/company-api';
import { logEndpoints } from '../log/log-api';
import { membershipEndpoints } from '../members/membership-api';
import { photoEndpoints } from '../photos/photo-api';
import { addressEndpoints } from '../projects/address-api';
import { reportEndpoints } from '../reports/report-api';
import { syncEndpoints } from '../sync/sync-api';

/** Every operation that needs a connection at the time of the call. Queued writes are in `COMMANDS`. */
export const ENDPOINTS = {
  ...authEndpoints,
  ...addressEndpoints,
  ...photoEndpoints,
  ...logEndpoints,
  ...reportEndpoints,
  ...companyEndpoints,
  ...membershipEndpoints,
  ...accountEndpoints,
  ...alertEndpoints,
  ...syncEndpoints,
};
