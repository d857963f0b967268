import { lazy } from 'react';
import { risesFromBottom, type Routes } from '../navigation/routes';
import type { AccountsParams } from './params';

export const accountsRoutes: Routes<AccountsParams> = {
  Profile: { screen: lazy(() => import('./ProfileScreen')), path: 'profile' },
  EditProfile: { screen: lazy(() => import('./EditProfileScreen')), path: 'profile/edit' },
  ChangeContact: {
    screen: lazy(() => import('./ChangeContactScreen')),
    path: 'profile/change/:kind',
    parse: { kind: (text) => (text === 'mobile' ? text : 'email') },
  },
  NotificationSettings: {
    screen: lazy(() => import('./NotificationSettingsScreen')),
    path: 'profile/notifications',
  },
  Notifications: { screen: lazy(() => import('./NotificationsScreen')), path: 'notifications' },
  Deactivate: { screen: lazy(() => import('./DeactivateScreen')), path: 'profile/deactivate' },
  Terms: { screen: lazy(() => import('./TermsScreen')), path: 'terms' },
  Organiser: { screen: lazy(() => import('./OrganiserScreen')), path: 'organiser' },
  HostTools: { screen: lazy(() => import('./HostToolsScreen')), path: 'organiser/:id' },
  Approvals: {
    screen: lazy(() => import('./ApprovalsScreen')),
    path: 'approvals/:type/:id',
    parse: { type: (text) => (text === 'venue' ? text : 'promoter') },
  },
  Team: { screen: lazy(() => import('./TeamScreen')), path: 'team/:type/:id' },
  PromoterEditor: {
    screen: lazy(() => import('./PromoterEditorScreen')),
    path: 'edit-promoter',
    options: risesFromBottom,
  },
};
