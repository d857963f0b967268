import { onlineManager } from '@tanstack/react-query';
import { patchEntity, type EntityRef } from '@/services/cache';
import { queueWish } from '@/services/cache/wishQueue';
import { showError } from '@/services/errorMessages';
import { i18n } from '@/services/i18n';
import { showToast } from '@/services/overlays';

interface Options<Entity> {
  /** What is switched, such as `like`; one entity can have several switches. */
  name: string;
  entity: EntityRef<Entity>;
  value: boolean;
  /** Returns the entity with the switch set, or unchanged if it already is. */
  apply: (entity: Entity, on: boolean) => Entity;
  send: (on: boolean) => Promise<unknown>;
  /** Runs once the server has the last wish, to refresh lists that the switch fills. */
  onSaved?: () => void;
}

/** Like, follow, save and their kind: shown at once everywhere, and undone with a message on failure. */
export function useQueuedToggle<Entity extends { id: string }>({
  name,
  entity,
  value,
  apply,
  send,
  onSaved,
}: Options<Entity>) {
  function set(wanted: boolean) {
    if (!onlineManager.isOnline()) return showToast(i18n.t('common.offline.action'));
    queueWish({
      key: `${name}:${entity.id}`,
      current: value,
      wanted,
      show: (on) => patchEntity(entity, (cached) => apply(cached, on), { repeatable: true }),
      send,
    }).then((saved) => saved && onSaved?.(), showError);
  }

  return { set, toggle: () => set(!value) };
}
