import type { NotificationTopic, User } from '@nightlife/contract';
import { api } from '@/services/api';
import { useQueuedToggle } from '../data';

export const useTopicToggle = (me: User, topic: NotificationTopic) =>
  useQueuedToggle<User>({
    name: `notify ${topic}`,
    entity: { id: me.id, has: 'notifications' },
    value: me.notifications[topic],
    apply: (user, on) =>
      user.notifications[topic] === on
        ? user
        : { ...user, notifications: { ...user.notifications, [topic]: on } },
    send: (on) => api.updateMe({ body: { notifications: { [topic]: on } } }),
  });
