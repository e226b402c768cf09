import { type ProjectDetailFields, projectDetailSchemas } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import Joi from 'joi';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/runtime-context';
import { useAction } from '../../data/use-action';
import { useLocalSnapshot } from '../../data/use-local-snapshot';
import type { ScreenProps } from '../../navigation/routes';
import { QueryView } from '../../ui/feedback/QueryView';
import { useToast } from '../../ui/feedback/toast-store';
import { Button } from '../../ui/input/Button';
import { FormTextField } from '../../ui/input/FormTextField';
import { useSchemaForm } from '../../ui/input/use-schema-form';
import { FormBody } from '../../ui/layout/FormBody';
import { NavigationBar } from '../../ui/layout/NavigationBar';
import { SectionHeader } from '../../ui/layout/SectionHeader';
import { useLeaveGuard } from '../../ui/sheets/use-leave-guard';
import { Text } from '../../ui/Text';
import { ProjectGate } from './ProjectGate';
import { updateProjectDetails } from './details/details-actions';
import { getProjectDetails } from './details/details-queries';

const detailsSchema = Joi.object<ProjectDetailFields, true>(projectDetailSchemas);

const SECTIONS = [
  { title: 'parties', names: ['client', 'contractor', 'siteManager', 'supervisor', 'designer'] },
  { title: 'building', names: ['permit', 'cadastralArea', 'parcels'] },
] as const;

function DetailsForm({ projectId, original }: { projectId: string; original: ProjectDetailFields }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const showToast = useToast();
  const form = useSchemaForm(detailsSchema, original);
  const { allowLeaving, leaveSheet } = useLeaveGuard(form.formState.isDirty);

  async function saveDetails(fields: ProjectDetailFields): Promise<void> {
    await updateProjectDetails(runtime, projectId, original, fields);
    showToast({ tone: 'success', text: t('projectDetails.saved') });
    allowLeaving();
    navigation.goBack();
  }
  const submitForm = useAction(() => form.handleSubmit(saveDetails)());

  return (
    <>
      <FormBody
        actions={<Button label={t('projectDetails.save')} isBusy={submitForm.isPending} onPress={submitForm.mutate} />}
      >
        <Text variant="detail" color="textSecondary">
          {t('projectDetails.hint')}
        </Text>
        {SECTIONS.map(({ title, names }) => (
          <Fragment key={title}>
            <SectionHeader title={t(`projectDetails.sections.${title}`)} />
            {names.map((name) => (
              <FormTextField
                key={name}
                control={form.control}
                name={name}
                label={t(`projectDetails.labels.${name}`)}
                placeholder={t(`projectDetails.placeholders.${name}`)}
                multiline
                scrollEnabled={false}
              />
            ))}
          </Fragment>
        ))}
      </FormBody>
      {leaveSheet}
    </>
  );
}

export function ProjectDetailsScreen({ route }: ScreenProps<'ProjectDetails'>): ReactElement {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const detailsQuery = useLocalSnapshot((database) => getProjectDetails(database, projectId));
  return (
    <ProjectGate projectId={projectId}>
      {(project) => (
        <>
          <NavigationBar title={t('projectDetails.title')} subtitle={project.name} leaveAction="close" />
          <QueryView query={detailsQuery}>
            {(details) => <DetailsForm projectId={projectId} original={details} />}
          </QueryView>
        </>
      )}
    </ProjectGate>
  );
}
