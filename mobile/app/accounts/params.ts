export type AccountsParams = {
  Profile: undefined;
  EditProfile: undefined;
  ChangeContact: { kind: 'email' | 'mobile' };
  NotificationSettings: undefined;
  Notifications: undefined;
  Deactivate: undefined;
  Terms: undefined;
  Organiser: undefined;
  Team: { type: 'venue' | 'promoter'; id: string };
  PromoterEditor: { id?: string } | undefined;
};
