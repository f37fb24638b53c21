export { useVenueSelection } from './useVenueSelection';
export { VenuePicker } from './VenuePicker';
