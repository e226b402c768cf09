import { type CommandName, COMMANDS } from '@logbook/domain';
import { getErrorTextKey } from '../../../apps/mobile/src/data/error-text';
import type { ActionContext, ActionGenerators } from './action-context';
import { attendanceGenerators } from './attendance-generators';
import { companyGenerators } from './company-generators';
import { logGenerators } from './log-generators';
import { NoCandidateError } from './seeded-random';
import { siteGenerators } from './site-generators';

export const ACTION_GENERATORS: ActionGenerators<typeof COMMANDS> = {
  ...attendanceGenerators,
  ...companyGenerators,
  ...logGenerators,
  ...siteGenerators,
};

export const COMMAND_NAMES = (Object.keys(COMMANDS) as CommandName[]).sort();

/** Does nothing when the phone has no suitable record or refuses the action. `invalid_input` is a fault, and throws. */
export async function runAction(context: ActionContext, name: CommandName): Promise<void> {
  try {
    await ACTION_GENERATORS[name](context);
  } catch (error) {
    const isRefusal = !['errors.unexpected', 'errors.invalid_input'].includes(getErrorTextKey(error));
    if (!isRefusal && !(error instanceof NoCandidateError)) throw new Error(`action ${name} failed`, { cause: error });
  }
}
