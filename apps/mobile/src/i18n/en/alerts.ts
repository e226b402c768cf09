export const alerts = {
  title: 'Alerts',
  permissionTitle: 'Alerts are off on this phone',
  permissionReason: 'Allow them, and we will tell you about new tasks and messages from the crew.',
};
