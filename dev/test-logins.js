export const TEST_RESIDENTS = [
  { subject: 'minta-anna', lastName: 'Minta', firstName: 'Anna', email: 'minta.anna@example.com' },
  { subject: 'proba-bela', lastName: 'Próba', firstName: 'Béla', email: 'proba.bela@example.com' },
  { subject: 'teszt-edit', lastName: 'Teszt', firstName: 'Edit', email: 'teszt.edit@example.com' },
];
