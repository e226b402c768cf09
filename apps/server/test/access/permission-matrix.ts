import type { OperationName } from '../support/api-client';

export type MatrixRow = [number, number, number, number, number, number, number];

/** The routes that are not operations of the domain's contract. */
export const PLAIN_ROUTES = [
  'GET /health',
  'GET /openapi.json',
  'GET /account-deletion',
  'POST /account-deletion',
  'GET /fonts/barlow-medium.ttf',
  'GET /fonts/barlow-bold.ttf',
  'GET /socket',
] as const;

/**
 * The status that each caller gets for a valid request about one company and one of its projects. A command's row also
 * applies to its entry in a batch, and a GET's row to HEAD.
 *
 * - `other` owns another company, and `deactivated` was an owner of this one.
 * - `outside` is a worker whom the project does not list.
 * - `worker` is in the project. The photo, task, tool or shift to check out of is theirs.
 */
// prettier-ignore
export const PERMISSION_MATRIX: Record<OperationName | (typeof PLAIN_ROUTES)[number], MatrixRow> = {
  //                         anonymous  other  deactivated  outside  worker  manager  owner
  'GET /health':            [200,       200,   200,         200,     200,    200,     200],
  'GET /openapi.json':      [200,       200,   200,         200,     200,    200,     200],
  'GET /account-deletion':  [200,       200,   200,         200,     200,    200,     200],
  'GET /fonts/barlow-medium.ttf': [200,  200,   200,         200,     200,    200,     200],
  'GET /fonts/barlow-bold.ttf':   [200,  200,   200,         200,     200,    200,     200],
  // A token replaces neither the form's password nor the socket's first message.
  'POST /account-deletion': [400,       400,   400,         400,     400,    400,     400],
  'GET /socket':            [404,       404,   404,         404,     404,    404,     404],

  //                         anonymous  other  deactivated  outside  worker  manager  owner
  sendVerificationCode:     [200,       200,   200,         200,     200,    200,     200],
  registerAccount:          [200,       200,   200,         200,     200,    200,     200],
  resetPassword:            [200,       200,   200,         200,     200,    200,     200],
  createSession:            [200,       200,   200,         200,     200,    200,     200],
  getIdentity:              [401,       200,   200,         200,     200,    200,     200],
  deleteSession:            [401,       200,   200,         200,     200,    200,     200],
  changePassword:           [401,       200,   200,         200,     200,    200,     200],
  // 409 is `last_owner`.
  deleteAccount:            [401,       409,   200,         200,     200,    200,     200],
  updateProfile:            [401,       200,   403,         200,     200,    200,     200],
  registerPushToken:        [401,       200,   403,         200,     200,    200,     200],
  deletePushToken:          [401,       200,   403,         200,     200,    200,     200],
  // 409 is `already_member`.
  createCompany:            [401,       409,   200,         409,     409,    409,     409],
  joinCompany:              [401,       409,   403,         200,     200,    200,     200],

  //                         anonymous  other  deactivated  outside  worker  manager  owner
  updateCompany:            [401,       403,   403,         403,     403,    403,     200],
  renewInviteCode:          [401,       403,   403,         403,     403,    403,     200],
  closeCompany:             [401,       403,   403,         403,     403,    403,     200],
  uploadLogo:               [401,       403,   403,         403,     403,    403,     200],
  downloadLogo:             [401,       403,   403,         200,     200,    200,     200],
  createMember:             [401,       403,   403,         403,     403,    200,     200],
  updateMember:             [401,       403,   403,         403,     403,    403,     200],
  changeMemberRole:         [401,       403,   403,         403,     403,    403,     200],
  transferOwnership:        [401,       403,   403,         403,     403,    403,     200],
  deactivateMember:         [401,       403,   403,         403,     403,    403,     200],
  reactivateMember:         [401,       403,   403,         403,     403,    403,     200],
  renewPersonalInviteCode:  [401,       403,   403,         403,     403,    403,     200],
  getLastSync:              [401,       403,   403,         403,     403,    403,     200],

  //                         anonymous  other  deactivated  outside  worker  manager  owner
  createProject:            [401,       403,   403,         403,     403,    200,     200],
  updateProject:            [401,       403,   403,         403,     403,    200,     200],
  updateProjectDetails:     [401,       403,   403,         403,     403,    200,     200],
  closeProject:             [401,       403,   403,         403,     403,    200,     200],
  reopenProject:            [401,       403,   403,         403,     403,    200,     200],
  deleteProject:            [401,       403,   403,         403,     403,    200,     200],
  findAddress:              [401,       200,   403,         200,     200,    200,     200],
  searchAddresses:          [401,       200,   403,         200,     200,    200,     200],
  getWeather:               [401,       200,   403,         200,     200,    200,     200],

  //                         anonymous  other  deactivated  outside  worker  manager  owner
  checkIn:                  [401,       404,   403,         403,     200,    200,     200],
  checkOut:                 [401,       404,   403,         404,     200,    404,     404],
  checkInMember:            [401,       404,   403,         403,     403,    200,     200],
  checkOutMember:           [401,       404,   403,         403,     403,    200,     200],
  addShift:                 [401,       404,   403,         403,     403,    200,     200],
  correctShift:             [401,       404,   403,         403,     403,    200,     200],
  confirmShift:             [401,       404,   403,         403,     403,    200,     200],
  discardShift:             [401,       404,   403,         403,     403,    200,     200],
  keepShift:                [401,       404,   403,         403,     403,    200,     200],
  createAbsence:            [401,       404,   403,         403,     403,    200,     200],
  deleteAbsence:            [401,       404,   403,         403,     403,    200,     200],

  //                         anonymous  other  deactivated  outside  worker  manager  owner
  createPhoto:              [401,       404,   403,         403,     200,    200,     200],
  updatePhoto:              [401,       404,   403,         403,     200,    200,     200],
  deletePhoto:              [401,       404,   403,         403,     200,    200,     200],
  linkPhotos:               [401,       404,   403,         403,     403,    200,     200],
  uploadPhoto:              [401,       403,   403,         403,     200,    200,     200],
  downloadPhoto:            [401,       403,   403,         403,     200,    200,     200],
  downloadPhotoRendition:   [401,       403,   403,         403,     200,    200,     200],
  createTask:               [401,       404,   403,         403,     403,    200,     200],
  updateTask:               [401,       404,   403,         403,     403,    200,     200],
  deleteTask:               [401,       404,   403,         403,     403,    200,     200],
  changeTaskStatus:         [401,       404,   403,         403,     200,    200,     200],
  sendMessage:              [401,       404,   403,         403,     200,    200,     200],

  //                         anonymous  other  deactivated  outside  worker  manager  owner
  formatTranscript:         [401,       200,   403,         403,     403,    200,     200],
  createLogEntry:           [401,       404,   403,         403,     403,    200,     200],
  updateLogEntry:           [401,       404,   403,         403,     403,    200,     200],
  deleteLogEntry:           [401,       404,   403,         403,     403,    200,     200],
  createVisitorEntry:       [401,       404,   403,         403,     403,    200,     200],
  signDay:                  [401,       404,   403,         403,     403,    200,     200],
  downloadLogReport:        [401,       404,   403,         403,     403,    200,     200],
  downloadAttendanceReport: [401,       404,   403,         403,     403,    200,     200],

  //                         anonymous  other  deactivated  outside  worker  manager  owner
  createMaterialMove:       [401,       404,   403,         403,     403,    200,     200],
  updateMaterialMove:       [401,       404,   403,         403,     403,    200,     200],
  deleteMaterialMove:       [401,       404,   403,         403,     403,    200,     200],
  createTool:               [401,       403,   403,         403,     403,    200,     200],
  updateTool:               [401,       403,   403,         403,     403,    200,     200],
  moveTool:                 [401,       403,   403,         403,     200,    200,     200],

  //                         anonymous  other  deactivated  outside  worker  manager  owner
  listScopes:               [401,       200,   403,         200,     200,    200,     200],
  runBatch:                 [401,       200,   403,         200,     200,    200,     200],
  getSyncPage:              [401,       403,   403,         403,     200,    200,     200],
};

/** What each caller's socket receives for a change. `closed` is close code 1008 in answer to the token. */
// prettier-ignore
export const SOCKET_MATRIX = {
  //                   anonymous other     deactivated outside          worker           manager          owner
  updateCompany:      ['closed', 'none',   'closed',   'scope_changed', 'scope_changed', 'scope_changed', 'scope_changed'],
  createMember:       ['closed', 'none',   'closed',   'scope_changed', 'scope_changed', 'scope_changed', 'scope_changed'],
  createTool:         ['closed', 'none',   'closed',   'scope_changed', 'scope_changed', 'scope_changed', 'scope_changed'],
  createProject:      ['closed', 'none',   'closed',   'none',          'scope_changed', 'scope_changed', 'scope_changed'],
  createPhoto:        ['closed', 'none',   'closed',   'none',          'scope_changed', 'scope_changed', 'scope_changed'],
  createTask:         ['closed', 'none',   'closed',   'none',          'scope_changed', 'scope_changed', 'scope_changed'],
  sendMessage:        ['closed', 'none',   'closed',   'none',          'message_added', 'message_added', 'message_added'],
  checkOut:           ['closed', 'none',   'closed',   'none',          'scope_changed', 'scope_changed', 'scope_changed'],
  checkInMember:      ['closed', 'none',   'closed',   'none',          'none',          'scope_changed', 'scope_changed'],
  createAbsence:      ['closed', 'none',   'closed',   'none',          'none',          'scope_changed', 'scope_changed'],
  createLogEntry:     ['closed', 'none',   'closed',   'none',          'none',          'scope_changed', 'scope_changed'],
  createMaterialMove: ['closed', 'none',   'closed',   'none',          'none',          'scope_changed', 'scope_changed'],
};
