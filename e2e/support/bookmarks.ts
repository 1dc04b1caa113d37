export const bookmark = (label, fields = {}) => ({
  id: label,
  label,
  originId: 'krl-boo',
  destinationId: 'mrt-blm',
  names: ['Bogor', 'Blok M'],
  modes: ['KRL', 'MRT'],
  createdAt: '2027-01-04T00:00:00.000Z',
  lastUsedAt: '2027-01-04T00:00:00.000Z',
  ...fields,
});

export const TO_KARET = { destinationId: 'krl-kat', names: ['Bogor', 'Karet'], modes: ['KRL'] };
