import { createSampleLegalPages } from './legal-pages.js';

const LINKS = {
  parking: 'https://nmzrt.hu',
  transitTicket: 'https://nmzrt.hu',
  vignette: 'https://ematrica.nemzetiutdij.hu',
  eAdministration: 'https://ohp-20.asp.lgov.hu/nyitolap',
  appStore: null,
  playStore: null,
};

function createDistrict(name, number, address, domain) {
  const contacts = {
    address,
    phone: '+36 1 555 0100',
    email: `ugyfelszolgalat@${domain}`,
    web: `https://${domain}`,
  };
  return {
    name,
    number,
    contacts,
    links: LINKS,
    legalPages: createSampleLegalPages(name, contacts),
  };
}

export const SAMPLE_DISTRICT = createDistrict(
  'Dunaliget',
  null,
  'Budapest, Városháza tér 1.',
  'dunaliget.example',
);

export const REAL_DATA_DISTRICT = createDistrict(
  'Józsefváros',
  8,
  '1082 Budapest, Baross utca 63–67.',
  'jozsefvaros.example',
);
