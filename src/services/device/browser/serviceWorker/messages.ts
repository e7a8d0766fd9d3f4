/** From the service worker to the page: the user has tapped a notification. */
export interface NoticePressed {
  type: 'NOTICE_PRESSED';
  taskId?: string;
}

/** Carries the task's id instead when the tap has to open a new page. */
export const PRESSED_TASK_PARAMETER = 'notice';
