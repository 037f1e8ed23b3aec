export const ROLE_CHOICES = [
  { id: 'editor', name: 'Szerkesztő', description: 'hírek, események, helyek, kérdőívek' },
  { id: 'report_handler', name: 'Ügyintéző', description: 'lakossági bejelentések' },
  {
    id: 'box_office',
    name: 'Jegypénztáros',
    description: 'rendelések, lemondás, bevételek, beléptetés',
  },
  { id: 'check_in', name: 'Beléptető', description: 'csak jegyellenőrzés a bejáratnál' },
  { id: 'admin', name: 'Adminisztrátor', description: 'minden, a fiókok és a beállítások is' },
];

export const formatRoles = (roles) =>
  ROLE_CHOICES.filter(({ id }) => roles.includes(id))
    .map(({ name }) => name)
    .join(', ');
