import { cruise, type ICruiseResult, type IForbiddenRuleType } from 'dependency-cruiser';
import { IMPORT_RULES } from './import-rules';

/** Always violated. dependency-cruiser scans nothing, and passes, under a TypeScript version that it cannot parse. */
const CANARY_RULE: IForbiddenRuleType = {
  name: 'canary',
  from: { path: '^apps/mobile/src/platform/native/' },
  to: { path: 'node_modules/expo-location/' },
};

const { output } = await cruise(['packages', 'apps', 'dev', 'test', 'benchmarks'], {
  validate: true,
  ruleSet: { forbidden: [...IMPORT_RULES, CANARY_RULE] },
  tsPreCompilationDeps: true,
  doNotFollow: { path: 'node_modules' },
  exclude: { path: '^apps/[^/]+/(android|ios|dist)/' },
  enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'node', 'default'] },
});
const { violations, totalCruised } = (output as ICruiseResult).summary;
const ruleViolations = violations.filter(({ rule }) => rule.name !== CANARY_RULE.name);

if (ruleViolations.length === violations.length)
  throw new Error('the canary rule was not violated, so no TypeScript was scanned');
for (const { rule, from, to, cycle } of ruleViolations) {
  console.error(`${rule.name}: ${[from, ...(cycle?.map(({ name }) => name) ?? [to])].join(' → ')}`);
}
console.log(`Import rules: ${ruleViolations.length} violations in ${totalCruised} modules.`);
if (ruleViolations.length > 0) process.exitCode = 1;
