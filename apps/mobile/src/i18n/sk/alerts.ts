export const alerts = {
  title: 'Upozornenia',
  permissionTitle: 'Upozornenia sú v telefóne vypnuté',
  permissionReason: 'Keď ich povolíte, dáme vám vedieť o novej úlohe a o správach od partie.',
};
