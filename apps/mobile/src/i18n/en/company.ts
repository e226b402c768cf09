export const company = {
  setupTitle: 'How do you want to start?',
  setupIntro: 'Projects, attendance and tools belong to a company. Create your own or join a crew.',
  create: {
    title: 'Create a company',
    description: 'I am an owner or a sole trader',
    busy: 'Creating company…',
  },
  join: {
    title: 'Join a company',
    description: 'I have an invite code',
    busy: 'Joining…',
  },
  name: 'Company name',
  logo: 'Company logo',
  logoHint: 'Shown in report headers',
  inviteCode: 'Invite code',
  inviteCodeHint: '{{length}} characters',
  inviteHint: 'Colleagues enter it when they create an account.',
  sendInvitation: 'Send invitation',
  workingAlone: 'I work without a crew',
  invitation: 'Join {{company}} in the Stavebný denník app. Create an account and enter the invite code {{code}}.',
};
