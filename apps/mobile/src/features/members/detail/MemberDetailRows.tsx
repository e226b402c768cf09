import { formatHourlyRate, type Member } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import Building2 from 'lucide-react-native/icons/building-2';
import Clock from 'lucide-react-native/icons/clock';
import Euro from 'lucide-react-native/icons/euro';
import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/use-language';
import { IconRow } from '../../../ui/layout/IconRow';
import { ListGroup } from '../../../ui/layout/ListGroup';
import { useProjects } from '../../projects/project-queries';
import { RoleRow } from './RoleRow';

export function MemberDetailRows({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { data: projects = [] } = useProjects();
  const { uid, hourlyRate = null } = member;
  const projectNames = projects
    .filter((project) => project.status === 'active' && project.memberUids.includes(uid))
    .map((project) => project.name);
  const openEditor = (): void => navigation.navigate('EditMember', { member });

  return (
    <>
      <ListGroup leadingWidth={24}>
        <RoleRow member={member} />
        <IconRow
          icon={HardHat}
          title={t('members.trade')}
          value={member.trade ?? t('members.notSet')}
          onPress={openEditor}
        />
        <IconRow
          icon={Euro}
          title={t('members.hourlyRate')}
          value={hourlyRate === null ? t('members.notSet') : formatHourlyRate(hourlyRate, language)}
          onPress={openEditor}
        />
      </ListGroup>
      <ListGroup leadingWidth={24}>
        <IconRow
          icon={Building2}
          title={t('members.projects.title')}
          subtitle={projectNames.join(', ') || t('members.projects.none')}
          onPress={() => navigation.navigate('MemberProjects', { uid })}
        />
        <IconRow
          icon={Clock}
          title={t('attendance.title')}
          onPress={() => navigation.navigate('MemberMonth', { uid })}
        />
      </ListGroup>
    </>
  );
}
