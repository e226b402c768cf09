import { useState } from 'react';
import { useRuntime } from '../../data/runtime-context';
import { useIsSoleTrader } from '../members/member-queries';

interface MemberSelection {
  selectedUids: string[];
  /** False for a preselected member, so that leaving an untouched form needs no confirmation. */
  hasUserSelection: boolean;
  setSelectedUids: (uids: string[]) => void;
}

/** The state of a `MembersField`. A sole trader is preselected. */
export function useMemberSelection(): MemberSelection {
  const { uid } = useRuntime();
  const defaultUids = useIsSoleTrader() ? [uid] : [];
  const [userSelectedUids, setUserSelectedUids] = useState<string[]>();

  return {
    selectedUids: userSelectedUids ?? defaultUids,
    hasUserSelection: userSelectedUids !== undefined && userSelectedUids.length > 0,
    setSelectedUids: setUserSelectedUids,
  };
}
