export const commands = {
  createProject: 'Nová zákazka',
  updateProject: 'Úprava zákazky',
  checkIn: 'Príchod',
  checkOut: 'Odchod',
  createLogEntry: 'Záznam v denníku',
};
