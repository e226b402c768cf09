import type { OperationName } from '../../support/api-client';
import type { TestSite } from './access-test';
import { COMMAND_INPUTS } from './command-inputs';
import { ENDPOINT_INPUTS } from './endpoint-inputs';
import type { OperationRequest } from './send-operation';

const INPUT_FACTORIES = { ...ENDPOINT_INPUTS, ...COMMAND_INPUTS };

/** Stores the records that operation `name` needs in `site`, and returns its input. */
export async function createValidInput(site: TestSite, name: OperationName): Promise<object> {
  return INPUT_FACTORIES[name](site);
}

/** Returns a valid request by a member who may send it. Only a check-out is not open to the owner. */
export async function createValidRequest(site: TestSite, name: OperationName): Promise<OperationRequest> {
  const { session } = name === 'checkOut' ? site.worker : site.owner;
  return { name, input: await createValidInput(site, name), token: session.token };
}
