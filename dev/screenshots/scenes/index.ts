import type { Scene } from '../scene';
import { alertScenes } from './alert-scenes';
import { attendanceScenes } from './attendance-scenes';
import { chatScenes } from './chat-scenes';
import { companyScenes } from './company-scenes';
import { exportScenes } from './export-scenes';
import { failureScenes } from './failure-scenes';
import { homeScenes } from './home-scenes';
import { logHistoryScenes } from './log-history-scenes';
import { logScenes } from './log-scenes';
import { longTextScenes } from './long-text-scenes';
import { longTextSiteScenes } from './long-text-site-scenes';
import { materialScenes } from './material-scenes';
import { onboardingScenes } from './onboarding-scenes';
import { photoScenes } from './photo-scenes';
import { profileScenes } from './profile-scenes';
import { projectScenes } from './project-scenes';
import { projectTabScenes } from './project-tab-scenes';
import { syncScenes } from './sync-scenes';
import { taskScenes } from './task-scenes';
import { toolScenes } from './tool-scenes';

export const SCENES: Record<string, Scene> = {
  ...onboardingScenes,
  ...homeScenes,
  ...attendanceScenes,
  ...projectScenes,
  ...photoScenes,
  ...taskScenes,
  ...chatScenes,
  ...alertScenes,
  ...materialScenes,
  ...toolScenes,
  ...logScenes,
  ...logHistoryScenes,
  ...syncScenes,
  ...projectTabScenes,
  ...exportScenes,
  ...failureScenes,
  ...longTextScenes,
  ...longTextSiteScenes,
  ...companyScenes,
  ...profileScenes,
};
