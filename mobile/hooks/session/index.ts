export { signOut } from '@/store/sessionActions';
export { useHealth } from './useHealth';
export { refreshMe, setMe, useMe } from './useMe';
