/** Each `name` is a key of the district's `links` and of the texts in `more.links`. */
export const NATIONAL_SERVICES = [
  { name: 'parking', icon: 'car', tone: 'success' },
  { name: 'transitTicket', icon: 'phone-portrait', tone: 'accent' },
  { name: 'vignette', icon: 'speedometer', tone: 'purple' },
];
