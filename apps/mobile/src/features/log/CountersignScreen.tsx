import { displayNameSchema } from '@logbook/domain';
import Joi from 'joi';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/runtime-context';
import { useLocalSnapshot } from '../../data/use-local-snapshot';
import type { ScreenProps } from '../../navigation/routes';
import { QueryView } from '../../ui/feedback/QueryView';
import { Button } from '../../ui/input/Button';
import { FormTextField } from '../../ui/input/FormTextField';
import { SignaturePad } from '../../ui/input/SignaturePad';
import { useSchemaForm } from '../../ui/input/use-schema-form';
import { Column } from '../../ui/layout/Box';
import { FormBody } from '../../ui/layout/FormBody';
import { SectionHeader } from '../../ui/layout/SectionHeader';
import { Separator } from '../../ui/layout/Separator';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { listDayItems } from './day/day-items';
import { DayItemView } from './day/DayItemView';
import { DaySummaryView } from './day/DaySummaryView';
import { type DayLog, getDayLog } from './log-queries';
import { signDay } from './signing/sign-day';
import { SignatureBand } from './signing/SignatureBand';
import { useSignedForm } from './visitor/use-signed-form';
import { VisitorFrame } from './visitor/VisitorFrame';

const countersignSchema = Joi.object<{ supervisorName: string }, true>({ supervisorName: displayNameSchema });

/** Leaves out the manager's unconfirmed drafts. */
function ReadOnlyDay({ dayLog }: { dayLog: DayLog }): ReactElement {
  return (
    <Column fill="surface" style={{ marginHorizontal: -SPACING.gutter }}>
      <Separator />
      <Column paddingX="gutter" paddingY="md">
        <DaySummaryView content={dayLog} />
      </Column>
      <SignatureBand signatures={dayLog.signatures} />
      {listDayItems({ ...dayLog, drafts: [] }).map((item) => (
        <Fragment key={item.key}>
          <DayItemView item={item} isReadOnly />
          <Separator />
        </Fragment>
      ))}
    </Column>
  );
}

function CountersignForm({ dayLog }: { dayLog: DayLog }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const form = useSchemaForm(countersignSchema, { supervisorName: '' });
  const { padProps, isSaved, submitForm } = useSignedForm(form, ({ supervisorName }, strokes) =>
    signDay(runtime, dayLog, { supervisorName, strokes }),
  );

  return (
    <VisitorFrame title={t('signing.countersign')} target={dayLog} isSaved={isSaved}>
      <FormBody
        actions={
          <Button label={t('signing.countersignConfirm')} isBusy={submitForm.isPending} onPress={submitForm.mutate} />
        }
      >
        <Text variant="detail" color="textSecondary">
          {t('signing.countersignIntro')}
        </Text>
        <ReadOnlyDay dayLog={dayLog} />
        <SectionHeader title={t('visitor.roles.supervisor')} />
        <FormTextField
          control={form.control}
          name="supervisorName"
          label={t('visitor.name')}
          isWrapping
          autoCapitalize="words"
          autoComplete="off"
        />
        <SignaturePad label={t('visitor.yourSignature')} {...padProps} />
      </FormBody>
    </VisitorFrame>
  );
}

/** The supervisor reads a snapshot of the day, so that nothing changes between reading and signing. */
export function CountersignScreen({ route }: ScreenProps<'Countersign'>): ReactElement {
  const { companyId } = useRuntime();
  const dayLogQuery = useLocalSnapshot((database) => getDayLog(database, companyId, route.params));
  return <QueryView query={dayLogQuery}>{(dayLog) => <CountersignForm dayLog={dayLog} />}</QueryView>;
}
