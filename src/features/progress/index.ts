import type { Route } from '../../shared/routes';
import { CampaignProgressScreen } from './screens/CampaignProgressScreen';

export const progressRoutes: Route[] = [
  {
    name: 'CampaignProgress',
    path: 'campaigns/:campaignId/progress',
    screen: CampaignProgressScreen,
    audience: ['planner'],
  },
];
