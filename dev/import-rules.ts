import type { IForbiddenRuleType } from 'dependency-cruiser';

const SOURCE = '^(packages|apps)/[^/]+/src/';
const PHONE = '^apps/mobile/src';
const NATIVE_ADAPTERS = `${PHONE}/platform/native/`;

const DEVICE_LIBRARIES = [
  'expo',
  'expo-[^/]+',
  '@maplibre',
  '@op-engineering',
  '@react-native-community',
  '@sentry/react-native',
  'react-native-(blob-util|localize|permissions)',
];

function matchPackages(names: string[]): string {
  return `node_modules/(${names.join('|')})/`;
}

export const IMPORT_RULES: IForbiddenRuleType[] = [
  { name: 'no-cycle', from: {}, to: { circular: true } },
  { name: 'no-unresolved-import', from: { path: SOURCE }, to: { couldNotResolve: true } },
  {
    name: 'domain-imports-only-joi',
    from: { path: '^packages/domain/src/' },
    to: { pathNot: ['^packages/domain/src/', matchPackages(['joi'])] },
  },
  { name: 'apps-are-independent', from: { path: '^apps/([^/]+)/' }, to: { path: '^apps/', pathNot: '^apps/$1/' } },
  {
    name: 'source-imports-no-dev-code',
    from: { path: SOURCE },
    to: { path: '(^|/)(dev|test)/', pathNot: 'node_modules' },
  },
  {
    name: 'source-imports-no-dev-dependency',
    from: { path: SOURCE },
    to: { dependencyTypes: ['npm-dev'], dependencyTypesNot: ['type-only'] },
  },
  {
    name: 'device-libraries-only-in-native-adapters',
    from: { path: PHONE, pathNot: NATIVE_ADAPTERS },
    to: { path: matchPackages(DEVICE_LIBRARIES) },
  },
  {
    name: 'native-adapters-only-in-phone-entry',
    from: { pathNot: [NATIVE_ADAPTERS, '^apps/mobile/index\\.ts$', '^apps/mobile/test/native/'] },
    to: { path: NATIVE_ADAPTERS },
  },
  {
    name: 'ui-imports-no-feature-or-data',
    from: { path: `${PHONE}/ui/` },
    to: { path: `${PHONE}/(app|features|data|sync|database|api)/` },
  },
  {
    name: 'engine-imports-no-react-or-feature',
    from: { path: `${PHONE}/(sync|database|api)/` },
    to: { path: [`${PHONE}/(app|features|data|ui)/`, matchPackages(['react', 'react-native'])] },
  },
  { name: 'data-imports-no-feature', from: { path: `${PHONE}/data/` }, to: { path: `${PHONE}/(app|features)/` } },
  { name: 'features-import-no-app', from: { path: `${PHONE}/features/` }, to: { path: `${PHONE}/app/` } },
  {
    name: 'features-import-no-screen-or-route',
    from: { path: '^apps/[^/]+/src/features/([^/]+)/' },
    to: { path: '/features/.+(Screen\\.tsx|Tab\\.tsx|-routes\\.ts)$', pathNot: '/features/$1/' },
  },
];
