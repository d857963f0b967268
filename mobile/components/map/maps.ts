export { PinMap } from './PinMap';
export { SearchMap } from './SearchMap';
export { SpotMap } from './SpotMap';
