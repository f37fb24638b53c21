import { AddVenueScreen } from './AddVenueScreen';
import { VenueDetailsScreen } from './VenueDetailsScreen';
import { VenueSettingsScreen } from './VenueSettingsScreen';
import { VenueSlotsScreen } from './VenueSlotsScreen';
import { VenuesScreen } from './VenuesScreen';
import { VenueTaxRatesScreen } from './VenueTaxRatesScreen';
import { withVenue } from './withVenue';

const requires = ['settings.write'];

export default [
  { name: 'Venues', component: VenuesScreen, requires },
  { name: 'AddVenue', component: AddVenueScreen, requires },
  { name: 'VenueSettings', component: withVenue(VenueSettingsScreen), requires },
  { name: 'VenueDetails', component: withVenue(VenueDetailsScreen), requires },
  { name: 'VenueSlots', component: withVenue(VenueSlotsScreen), requires },
  { name: 'VenueTaxRates', component: withVenue(VenueTaxRatesScreen), requires },
];
