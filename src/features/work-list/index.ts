import type { Route } from '../../shared/routes';
import { TaskEditorScreen } from './screens/TaskEditorScreen';
import { WorkListScreen } from './screens/WorkListScreen';

export const workListRoutes: Route[] = [
  {
    name: 'Tasks',
    path: 'tasks',
    screen: WorkListScreen,
    audience: ['planner'],
    tabIcon: 'format-list-checks',
  },
  {
    name: 'TaskEditor',
    path: 'edit-task',
    screen: TaskEditorScreen,
    audience: ['planner'],
  },
];
