import { ENDPOINTS, type Role } from '@logbook/domain';
import type { MemberRuntime } from '../../sync/member-runtime';
import { sendOnlineRequest } from '../../sync/send-online-request';

export function changeMemberRole(runtime: MemberRuntime, uid: string, role: Role): Promise<void> {
  return sendOnlineRequest(runtime, ENDPOINTS.changeMemberRole, { companyId: runtime.companyId, uid, role });
}

export function transferOwnership(runtime: MemberRuntime, uid: string): Promise<void> {
  return sendOnlineRequest(runtime, ENDPOINTS.transferOwnership, { companyId: runtime.companyId, uid });
}

export function deactivateMember(runtime: MemberRuntime, uid: string): Promise<void> {
  return sendOnlineRequest(runtime, ENDPOINTS.deactivateMember, { companyId: runtime.companyId, uid });
}

export function reactivateMember(runtime: MemberRuntime, uid: string): Promise<void> {
  return sendOnlineRequest(runtime, ENDPOINTS.reactivateMember, { companyId: runtime.companyId, uid });
}

export function renewPersonalInviteCode(runtime: MemberRuntime, uid: string): Promise<void> {
  return sendOnlineRequest(runtime, ENDPOINTS.renewPersonalInviteCode, { companyId: runtime.companyId, uid });
}
