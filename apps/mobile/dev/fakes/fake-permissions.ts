import type { PermissionName, Permissions, PermissionStatus } from '../../src/platform/permissions';
import type { FakeSettingsStore } from './fake-settings';

export class FakePermissions implements Permissions {
  readonly requestedNames: PermissionName[] = [];
  openSettingsCount = 0;

  constructor(private readonly settings: FakeSettingsStore) {}

  checkPermission(name: PermissionName): Promise<PermissionStatus> {
    return Promise.resolve(this.settings.getState()[`${name}Permission`]);
  }

  async requestPermission(name: PermissionName): Promise<Exclude<PermissionStatus, 'undetermined'>> {
    this.requestedNames.push(name);
    const status = await this.checkPermission(name);
    if (status !== 'undetermined') return status;

    this.settings.setState({ [`${name}Permission`]: 'granted' });
    return 'granted';
  }

  openSettings(): Promise<void> {
    this.openSettingsCount += 1;
    return Promise.resolve();
  }
}
