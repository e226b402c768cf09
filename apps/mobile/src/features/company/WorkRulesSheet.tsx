import { formatDuration, WORK_RULE_RANGES, type WorkRules } from '@logbook/domain';
import Info from 'lucide-react-native/icons/info';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/runtime-context';
import { useAction } from '../../data/use-action';
import { usePlatform } from '../../platform/platform-context';
import { Notice } from '../../ui/feedback/Notice';
import { Button } from '../../ui/input/Button';
import { IconButton } from '../../ui/input/IconButton';
import { Column, Row } from '../../ui/layout/Box';
import { BottomSheet } from '../../ui/sheets/BottomSheet';
import { Text } from '../../ui/Text';
import { useCurrentMember } from '../members/current-member';
import { updateCompany } from './company-actions';

export type WorkRuleTopic = 'shift' | 'break';

const RULE_NAMES: Record<WorkRuleTopic, (keyof WorkRules)[]> = {
  shift: ['standardDayMinutes'],
  break: ['breakMinutes', 'breakAfterMinutes'],
};

const STEPS_MIN: WorkRules = { standardDayMinutes: 15, breakAfterMinutes: 30, breakMinutes: 5 };

interface RuleStepperProps {
  ruleName: keyof WorkRules;
  valueMin: number;
  onChange: (valueMin: number) => void;
}

function RuleStepper({ ruleName, valueMin, onChange }: RuleStepperProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  const { minimum, maximum } = WORK_RULE_RANGES[ruleName];
  const label = t(`company.rules.labels.${ruleName}`);

  function stepValue(direction: -1 | 1): void {
    haptics.playFeedback('selection');
    onChange(Math.min(maximum, Math.max(minimum, valueMin + direction * STEPS_MIN[ruleName])));
  }

  return (
    <Row fill="surfaceInset" radius="button" gap="sm" padding="md">
      <IconButton
        icon={Minus}
        fill="surface"
        label={t('company.rules.decrease', { label })}
        isDisabled={valueMin <= minimum}
        onPress={() => stepValue(-1)}
      />
      <Column isFlexible align="center">
        <Text variant="caption" color="textSecondary" align="center">
          {label}
        </Text>
        <Text variant="largeTitle" align="center" aria-live="polite" isTabular>
          {formatDuration(valueMin)}
        </Text>
      </Column>
      <IconButton
        icon={Plus}
        fill="surface"
        label={t('company.rules.increase', { label })}
        isDisabled={valueMin >= maximum}
        onPress={() => stepValue(1)}
      />
    </Row>
  );
}

export function WorkRulesSheet({ topic, onClose }: { topic: WorkRuleTopic; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { company } = useCurrentMember();
  const [changes, setChanges] = useState<Partial<WorkRules>>({});
  const rules = { ...company, ...changes };
  const saveRules = useAction(() => updateCompany(runtime, company, changes).then(onClose));

  return (
    <BottomSheet
      title={t(`company.rules.${topic}.title`)}
      subtitle={t(`company.rules.${topic}.hint`)}
      actions={<Button label={t('company.save')} isBusy={saveRules.isPending} onPress={saveRules.mutate} />}
      hasUnsavedInput={RULE_NAMES[topic].some((ruleName) => rules[ruleName] !== company[ruleName])}
      onClose={onClose}
    >
      {RULE_NAMES[topic].map((ruleName) => (
        <RuleStepper
          key={ruleName}
          ruleName={ruleName}
          valueMin={rules[ruleName]}
          onChange={(valueMin) => setChanges({ ...changes, [ruleName]: valueMin })}
        />
      ))}
      <Notice tone="info" icon={Info} text={t('company.rules.historyHint')} />
    </BottomSheet>
  );
}
