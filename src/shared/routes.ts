import type { ComponentType } from 'react';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { Role } from '../../domain/user';
import type { IconName } from './components/ui/Icon';

/** Parameters live in the URL, so each is text. */
type Params<Name extends string> = Partial<Record<Name, string>> | undefined;

export type TabParams = {
  MyTasks: undefined;
  FollowUps: undefined;
  Campaigns: undefined;
  Tasks: Params<
    'campaignId' | 'agentId' | 'status' | 'street' | 'city' | 'attempt'
  >;
  Review: Params<
    'list' | 'visitId' | 'campaignId' | 'agentId' | 'outcome' | 'tier' | 'day'
  >;
  Agents: undefined;
};

export type StackParams = {
  SignIn: undefined;
  EnterCode: Params<'server' | 'organisation' | 'login'>;
  Home: NavigatorScreenParams<TabParams> | undefined;
  SignInAgain: undefined;
  Account: undefined;
  SyncStatus: undefined;
  TaskDetail: { taskId: string };
  VisitWizard: { taskId: string };
  Visit: { visitId: string };
  CampaignEditor: Params<'campaignId' | 'copyOf'>;
  CampaignProgress: { campaignId: string };
  Addresses: undefined;
  /** With `newId`, the screen that asked for a new address knows it once it is saved. */
  AddressEditor: Params<'addressId' | 'newId'>;
  Customer: { customerId: string };
  Import: undefined;
  TaskEditor: Params<'taskId' | 'campaignId' | 'addressId'>;
  HandOut: Params<'campaignId' | 'source'>;
  Member: { userId: string };
  AuditTrail: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}

export type Audience = Role | 'signedOut';

interface RouteBasics {
  /** The screen's URL. It must not start like one of the API's paths. */
  path: string;
  screen: ComponentType;
  audience: readonly Audience[];
}

export interface StackRoute extends RouteBasics {
  name: keyof StackParams;
}

export interface TabRoute extends RouteBasics {
  name: keyof TabParams;
  tabIcon: IconName;
}

export type Route = StackRoute | TabRoute;
