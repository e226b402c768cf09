export const commands = {
  createProject: 'New project',
  updateProject: 'Project change',
  checkIn: 'Check-in',
  checkOut: 'Check-out',
  createLogEntry: 'Log entry',
};
