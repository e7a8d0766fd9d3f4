import type { Route } from '../../shared/routes';
import { MyTasksScreen } from './screens/MyTasksScreen';
import { TaskDetailScreen } from './screens/TaskDetailScreen';

export const taskRoutes: Route[] = [
  {
    name: 'MyTasks',
    path: 'my-tasks',
    tabIcon: 'format-list-checks',
    screen: MyTasksScreen,
    audience: ['agent'],
  },
  {
    name: 'TaskDetail',
    path: 'tasks/:taskId',
    screen: TaskDetailScreen,
    audience: ['agent', 'planner'],
  },
];
