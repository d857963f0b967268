import type { ContactKind, HostType } from '@nightlife/contract';

export type AccountsParams = {
  Profile: undefined;
  EditProfile: undefined;
  ChangeContact: { kind: ContactKind };
  NotificationSettings: undefined;
  Notifications: undefined;
  Deactivate: undefined;
  Terms: undefined;
  Organiser: undefined;
  HostTools: { id: string };
  Team: { type: HostType; id: string };
  Approvals: { type: HostType; id: string };
  PromoterEditor: { id?: string } | undefined;
};
