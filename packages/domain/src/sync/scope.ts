/** Returns the id of the scope that holds the company and its members, tools and tool moves. */
export function getCompanyScopeId(companyId: string): string {
  return `company-${companyId}`;
}

/** Returns the id of the scope that holds the company's shifts and absences; a worker reads only their own. */
export function getAttendanceScopeId(companyId: string): string {
  return `attendance-${companyId}`;
}

/** Returns the id of the scope that holds one project and its content. */
export function getProjectScopeId(projectId: string): string {
  return `project-${projectId}`;
}
