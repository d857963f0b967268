import accounts from './accounts.json';
import auth from './auth.json';
import common from './common.json';
import events from './events.json';
import feed from './feed.json';
import gallery from './gallery.json';
import media from './media.json';
import venues from './venues.json';

const areas = { common, auth, feed, venues, gallery, events, accounts, media };

/** Each area words the error and validation codes that it owns; here they are gathered. */
const gather = (section: 'errors' | 'problems'): object =>
  Object.fromEntries(Object.values(areas).flatMap((area) => Object.entries(area[section])));

export const en = {
  ...areas,
  errors: { ...common.errors, ...gather('errors') },
  problems: { ...common.problems, ...gather('problems') },
};
