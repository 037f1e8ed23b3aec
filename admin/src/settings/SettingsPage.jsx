import { districtSettingsSchema } from '@kapualj/domain/config';
import { BooleanInput, TextInput, useNotify } from 'react-admin';
import { sendStaffRequest } from '../api/request.js';
import { useStaffQuery } from '../api/useStaffQuery.js';
import { FieldRow } from '../form/FieldRow.jsx';
import { IntegerInput } from '../form/IntegerInput.jsx';
import { RichTextInput } from '../form/RichTextInput.jsx';
import { StaffForm } from '../form/StaffForm.jsx';
import { Page } from '../ui/Page.jsx';
import { QueryState } from '../ui/QueryState.jsx';
import { Section } from '../ui/Section.jsx';

const LINK_LABELS = {
  eAdministration: 'E-ügyintézés',
  parking: 'Mobilparkolás',
  transitTicket: 'Közlekedési mobiljegy',
  vignette: 'Autópálya-matrica',
  appStore: 'Az alkalmazás az App Store-ban',
  playStore: 'Az alkalmazás a Google Playen',
};
const FEATURE_LABELS = {
  ticketSales: 'Jegyvásárlás',
  reports: 'Hibabejelentés',
  surveys: 'Lakossági kérdőívek',
  transport: 'Közlekedés',
  weather: 'Időjárás',
  rates: 'Árfolyamok',
};
const LEGAL_PAGE_LABELS = {
  privacy: 'Adatkezelési tájékoztató',
  terms: 'Jegyvásárlási feltételek',
  accessibility: 'Akadálymentesítési nyilatkozat',
};

const threeColumnStyle = { gridTemplateColumns: { lg: 'repeat(3, 1fr)' } };

const renderInputs = (Input, group, labels, inputProps) =>
  Object.entries(labels).map(([name, label]) => (
    <Input key={name} source={`${group}.${name}`} label={label} {...inputProps} />
  ));

function SettingsSections() {
  return (
    <>
      <Section title="A kerület adatai" description="Ezeket a lakók is látják az alkalmazásban.">
        <FieldRow sx={threeColumnStyle}>
          <TextInput source="name" label="A kerület neve" />
          <IntegerInput
            source="number"
            label="A kerület száma"
            helperText="Arab számmal, 1 és 23 között."
          />
          <TextInput source="contacts.address" label="A hivatal címe" />
          <TextInput source="contacts.phone" type="tel" label="Telefonszám" />
          <TextInput source="contacts.email" type="email" label="E-mail-cím" />
          <TextInput source="contacts.web" type="url" label="Honlap" />
        </FieldRow>
      </Section>
      <Section
        title="Szolgáltatások"
        description="Amit kikapcsol, az eltűnik az alkalmazásból. A közlekedéshez, az időjáráshoz és az árfolyamokhoz az üzemeltetőnek adatforrást is be kell állítania."
      >
        <FieldRow sx={threeColumnStyle}>
          {renderInputs(BooleanInput, 'features', FEATURE_LABELS, { helperText: false })}
        </FieldRow>
      </Section>
      <Section
        title="Külső hivatkozások"
        description="Az üresen hagyott hivatkozás gombja nem jelenik meg."
      >
        <FieldRow sx={threeColumnStyle}>
          {renderInputs(TextInput, 'links', LINK_LABELS, { type: 'url' })}
        </FieldRow>
      </Section>
      <Section
        title="Kötelező frissítés"
        description="Az ennél régebbi alkalmazás frissítésig nem használható. Csak olyan verziót adjon meg, amely már mindkét áruházban elérhető."
      >
        <TextInput
          source="minimumAppVersion"
          label="Legrégebbi támogatott verzió"
          sx={{ maxWidth: 320 }}
        />
      </Section>
      <Section title="Jogi tájékoztatók">
        {renderInputs(RichTextInput, 'legalPages', LEGAL_PAGE_LABELS)}
      </Section>
    </>
  );
}

export function SettingsPage() {
  const query = useStaffQuery('/settings', { gcTime: 0 });
  const notify = useNotify();
  return (
    <Page eyebrow="Az alkalmazás működése" title="Kerületi beállítások">
      <QueryState query={query}>
        {(settings) => (
          <StaffForm
            schema={districtSettingsSchema}
            record={settings}
            reloadRecord={() => sendStaffRequest('/settings')}
            onSave={(body) => sendStaffRequest('/settings', { method: 'PUT', body })}
            onSaved={() => notify('Mentve.', { type: 'success' })}
          >
            <SettingsSections />
          </StaffForm>
        )}
      </QueryState>
    </Page>
  );
}
