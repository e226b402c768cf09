import { pressButton, pressControl } from './user-steps';

export function openTab(name: string): Promise<void> {
  return pressControl('tab', name);
}

/** Opens the default project of `buildProject`. */
export async function openProject(): Promise<void> {
  await openTab('Projects');
  await pressButton(/^Bytový dom Lipová/);
}

export async function selectMenuItem(name: string): Promise<void> {
  await pressButton('More options');
  await pressButton(name);
}

export async function openProjectMenuItem(name: string): Promise<void> {
  await openProject();
  await selectMenuItem(name);
}
