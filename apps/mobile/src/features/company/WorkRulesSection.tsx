import { formatDuration } from '@logbook/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../ui/layout/ListGroup';
import { ListRow } from '../../ui/layout/ListRow';
import { SectionHeader } from '../../ui/layout/SectionHeader';
import { useCurrentMember } from '../members/current-member';
import { WorkRulesSheet, type WorkRuleTopic } from './WorkRulesSheet';

export function WorkRulesSection(): ReactElement {
  const { t } = useTranslation();
  const { standardDayMinutes, breakMinutes, breakAfterMinutes } = useCurrentMember().company;
  const [openTopic, setOpenTopic] = useState<WorkRuleTopic | null>(null);
  const breakText = t('company.rules.breakValue', {
    duration: formatDuration(breakMinutes),
    threshold: formatDuration(breakAfterMinutes),
  });

  return (
    <>
      <SectionHeader title={t('company.rules.title')} />
      <ListGroup>
        <ListRow
          title={t('company.rules.shift.title')}
          value={formatDuration(standardDayMinutes)}
          onPress={() => setOpenTopic('shift')}
        />
        <ListRow
          title={t('company.rules.break.title')}
          value={breakMinutes > 0 ? breakText : t('company.rules.noBreak')}
          onPress={() => setOpenTopic('break')}
        />
      </ListGroup>
      {openTopic && <WorkRulesSheet topic={openTopic} onClose={() => setOpenTopic(null)} />}
    </>
  );
}
