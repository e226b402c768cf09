import { ENDPOINTS, type Membership, type Role } from '@logbook/domain';
import type { MemberRuntime } from '../../sync/member-runtime';
import { sendOnlineRequest } from '../../sync/send-online-request';

function getMemberKey({ companyId }: MemberRuntime, uid: string): Membership {
  return { companyId, uid };
}

export function changeMemberRole(runtime: MemberRuntime, uid: string, role: Role): Promise<void> {
  return sendOnlineRequest(runtime, ENDPOINTS.changeMemberRole, { ...getMemberKey(runtime, uid), role });
}

export function transferOwnership(runtime: MemberRuntime, uid: string): Promise<void> {
  return sendOnlineRequest(runtime, ENDPOINTS.transferOwnership, getMemberKey(runtime, uid));
}

export function deactivateMember(runtime: MemberRuntime, uid: string): Promise<void> {
  return sendOnlineRequest(runtime, ENDPOINTS.deactivateMember, getMemberKey(runtime, uid));
}

export function reactivateMember(runtime: MemberRuntime, uid: string): Promise<void> {
  return sendOnlineRequest(runtime, ENDPOINTS.reactivateMember, getMemberKey(runtime, uid));
}

export function renewPersonalInviteCode(runtime: MemberRuntime, uid: string): Promise<void> {
  return sendOnlineRequest(runtime, ENDPOINTS.renewPersonalInviteCode, getMemberKey(runtime, uid));
}
