import type { Route } from '../../shared/routes';
import { CampaignEditorScreen } from './screens/CampaignEditorScreen';
import { CampaignsScreen } from './screens/CampaignsScreen';

export { CampaignStatusChip } from './components/CampaignStatusChip';
export { DoorsDone } from './components/DoorsDone';

export const campaignRoutes: Route[] = [
  {
    name: 'Campaigns',
    path: 'campaigns',
    screen: CampaignsScreen,
    audience: ['planner'],
    tabIcon: 'bullhorn-outline',
  },
  {
    name: 'CampaignEditor',
    path: 'campaigns/edit',
    screen: CampaignEditorScreen,
    audience: ['planner'],
  },
];
