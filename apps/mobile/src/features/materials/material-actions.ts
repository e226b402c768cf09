import { createManualMove, type MaterialMoveFields, type MaterialMoveKey } from '@logbook/domain';
import type { MemberRuntime } from '../../sync/member-runtime';
import { getProjectRecordKey } from '../../sync/rebuild-record';

export function createMaterialMove(
  runtime: MemberRuntime,
  projectId: string,
  fields: MaterialMoveFields,
): Promise<void> {
  const input = { ...fields, projectId, id: runtime.services.createId(), at: runtime.services.clock.getNow() };
  return runtime.runAction(({ enqueueCommand }) =>
    enqueueCommand({
      name: 'createMaterialMove',
      input,
      patches: [
        {
          ...getProjectRecordKey('materialMove', input),
          operation: 'create',
          data: createManualMove(input, runtime.uid),
        },
      ],
    }),
  );
}

export function updateMaterialMove(
  runtime: MemberRuntime,
  move: MaterialMoveKey,
  fields: MaterialMoveFields,
): Promise<void> {
  return runtime.runAction(({ enqueueCommand }) =>
    enqueueCommand({
      name: 'updateMaterialMove',
      input: { ...fields, projectId: move.projectId, id: move.id },
      patches: [{ ...getProjectRecordKey('materialMove', move), operation: 'update', data: fields }],
    }),
  );
}

export function deleteMaterialMove(runtime: MemberRuntime, move: MaterialMoveKey): Promise<void> {
  return runtime.runAction(({ enqueueCommand }) =>
    enqueueCommand({
      name: 'deleteMaterialMove',
      input: { projectId: move.projectId, id: move.id },
      patches: [{ ...getProjectRecordKey('materialMove', move), operation: 'delete', data: null }],
    }),
  );
}
