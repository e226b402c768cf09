export const home = {
  title: 'Home',
  welcome: 'Welcome, {{name}}',
  greetings: {
    morning: 'Good morning, {{name}}',
    day: 'Hello, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  emptyTitle: 'No tasks for today',
  emptyHint: 'New tasks and messages appear here.',
  firstSteps: 'First steps',
  stepsDone_one: '{{count}} of 4 done',
  stepsDone_other: '{{count}} of 4 done',
  stepsLeft_one: '{{count}} left',
  stepsLeft_other: '{{count}} left',
  steps: {
    company: {
      title: 'Company created',
      hint: '{{companyName}}',
    },
    project: {
      title: 'Create a project',
      hint: 'Just a name and a map pin',
    },
    projectDone: {
      title: 'Project created',
      hint: 'Add more on the Projects tab',
    },
    invite: {
      title: 'Invite your crew',
      hint: 'Send them the code {{code}}',
    },
    inviteDone: {
      title: 'Crew added',
      hint: 'Send others the code {{code}}',
    },
    inviteSkipped: {
      title: 'You work without a crew',
      hint: 'Invite people in company settings',
    },
    entry: {
      title: 'Dictate your first entry',
      hint: 'Speak as you do on site',
    },
    entryDone: {
      title: 'First entry saved',
      hint: 'Find it in the project log',
    },
  },
  noProjectHint: 'Create one to start the log.',
  noActiveProject: 'No active project',
  noActiveProjectHint: 'Closed projects are on the Projects tab.',
  askForProject: 'A manager ({{names}}) will add you to a project. Then you check in here.',
  needsAttention: 'Needs attention',
  showMore_one: 'Show {{count}} more',
  showMore_other: 'Show {{count}} more',
  showFewer: 'Show fewer',
  attention: {
    memberWithoutProject: 'A new member has no project',
    memberWithoutActiveProject: 'A member has no active project',
    crewNotCheckedOut: 'Crew not checked out',
    draftReady: 'A draft needs confirming',
    draftQueued: 'An entry is being processed',
  },
};
