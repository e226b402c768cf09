export const absences = {
  title: 'Absence',
  who: 'Who is absent',
  kind: 'Reason',
  note: 'Note',
  until: 'until {{day}}',
  add: 'Add absence',
  save: 'Save absence',
  saved: 'Absence saved',
  delete: 'Delete absence',
  deleteTitle: 'Delete this absence?',
  deleted: 'Absence deleted',
  conflict: 'Already absent in this period: {{names}}.',
  kinds: {
    leave: 'Annual leave',
    sickness: 'Sick leave',
    doctor: 'Doctor',
    bad_weather: 'Bad weather',
  },
  rangeErrors: {
    reversed: 'The period ends before it starts.',
    tooLong: 'One absence can cover at most a year.',
  },
};
